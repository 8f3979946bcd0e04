import { createRunContext, type EngineResources, type RunContext } from '../runContext';
import { subscribeToAbort } from '../scheduling/cancellation';
import type { SyncTarget } from '../syncEngine';
import { ignoreFileSystemError } from '../syncErrors';

/** Runs `task` with the pair's state, which is closed afterwards, and with `target.signal`. */
export async function withRunContext<Result>(
  resources: EngineResources,
  target: SyncTarget,
  task: (context: RunContext) => Promise<Result>,
): Promise<Result> {
  const context = createRunContext(resources, target);
  const unsubscribe = subscribeToAbort(target.signal, (error) =>
    context.cancellation.stopRun(error),
  );
  try {
    return await task(context);
  } finally {
    unsubscribe();
    // Every change that must be durable has been flushed by the stage that made it.
    await context.state.store.closeStore().catch(ignoreFileSystemError);
  }
}
