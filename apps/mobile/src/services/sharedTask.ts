/** Returns a function whose calls share one run of `task`. After a rejection, `task` runs again. */
export function createSharedTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let sharedResult: Promise<Result> | null = null;
  return () => {
    sharedResult ??= task().catch((error: unknown) => {
      sharedResult = null;
      throw error;
    });
    return sharedResult;
  };
}
