/** Lets a test observe, delay or fail each call of a fake. Assign or delete a hook at any time. */
export interface CallHooks<Call> {
  /** A rejection fails the call before it has any effect. */
  beforeCall?: (call: Call) => void | Promise<void>;
  /** A rejection fails the call after its effect, as a lost response or a kill does. */
  afterCall?: (call: Call) => void | Promise<void>;
}

export async function runWithHooks<Call, Result>(
  hooks: CallHooks<Call>,
  call: Call,
  applyEffect: () => Result,
): Promise<Result> {
  if (hooks.beforeCall) {
    await hooks.beforeCall(call);
  }
  const result = applyEffect();
  if (hooks.afterCall) {
    await hooks.afterCall(call);
  }
  return result;
}
