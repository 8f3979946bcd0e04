import { defineScene, type SceneDriver } from '../defineScene';

async function openReview(app: SceneDriver): Promise<void> {
  await app.pressControl('button', 'Notes');
  await app.pressControl('button', 'Review deletions');
}

defineScene('deletion-review-from-phone', {
  setUp: ({ sample }) => sample.createHeldDeletions('remote'),
  runSteps: openReview,
  expectedText: 'Would be deleted from this phone',
  formats: ['default', 'small-es'],
});

defineScene('deletion-review-from-drive', {
  setUp: ({ sample }) => sample.createHeldDeletions('local'),
  runSteps: openReview,
  expectedText: 'Would be deleted from your drive',
});

defineScene('deletion-review-subdirectory', {
  setUp: ({ sample }) => sample.createHeldDeletions('remote'),
  runSteps: async (app) => {
    await openReview(app);
    await app.pressControl('button', 'Archive/2025');
  },
  expectedText: /^Scan \d+\.jpg$/,
});

defineScene('deletion-review-confirmation', {
  setUp: ({ sample }) => sample.createHeldDeletions('remote'),
  runSteps: async (app) => {
    await openReview(app);
    await app.pressControl('button', /^Delete \d+ files/);
  },
  expectedText: 'stay in Recently deleted',
});
