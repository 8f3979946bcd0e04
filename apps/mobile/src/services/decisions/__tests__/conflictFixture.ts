import {
  addSyncedPair,
  createApp,
  editBothSides,
  syncAll,
  waitUntilQueueIdle,
} from '../../__tests__/support/serviceFixture';

export function getPrompt(app) {
  return app.stores.prompts.getState().conflictPrompt;
}

export async function addConflictingPair(app, names, localPath) {
  const localFiles = Object.fromEntries(names.map((name) => [name, name]));
  const pair = await addSyncedPair(app, { localPath, localFiles });
  names.forEach((name) => editBothSides(app, pair, name));
  return pair;
}

export async function createPromptedPair(names) {
  const app = await createApp();
  const pair = await addConflictingPair(app, names);
  await syncAll(app);
  return { app, pair };
}

export async function answerConflict(app, choice, applyToAll = false) {
  app.services.decisions.answerConflict(choice, applyToAll);
  await waitUntilQueueIdle(app);
}
