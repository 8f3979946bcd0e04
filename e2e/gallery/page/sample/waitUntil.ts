export async function waitUntil(isConditionMet: () => boolean): Promise<void> {
  while (!isConditionMet()) {
    await new Promise(requestAnimationFrame);
  }
}
