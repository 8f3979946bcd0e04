import { defineScene, type SceneDriver } from '../defineScene';

async function openFilters(app: SceneDriver): Promise<void> {
  await app.pressControl('button', 'Apuntes');
  await app.pressControl('button', 'Skip files');
}

defineScene('filters-none', {
  setUp: ({ sample }) => sample.addLongNamedPair(),
  runSteps: openFilters,
  expectedText: 'Names to skip',
});

defineScene('filters-rules', {
  setUp: ({ sample }) => sample.addLongNamedPair(),
  runSteps: async (app) => {
    await openFilters(app);
    await app.fillField('Names to skip', 'Drafts/');
    await app.fillField('Skip files larger than', '500');
    await app.pressControl('switch', 'Skip hidden files');
    await app.pressControl('checkbox', 'System files');
  },
  expectedText: 'Names to skip',
  formats: ['default', 'small-es'],
});

defineScene('filters-invalid-size', {
  setUp: ({ sample }) => sample.addLongNamedPair(),
  runSteps: async (app) => {
    await openFilters(app);
    await app.fillField('Skip files larger than', '0');
    await app.pressControl('button', 'Save');
  },
  expectedText: 'Enter a size above 0',
});

defineScene('filters-discard-confirmation', {
  setUp: ({ sample }) => sample.addLongNamedPair(),
  runSteps: async (app) => {
    await openFilters(app);
    await app.fillField('Names to skip', 'Drafts/');
    await app.pressControl('button', 'Back');
  },
  expectedText: 'Discard your changes?',
});
