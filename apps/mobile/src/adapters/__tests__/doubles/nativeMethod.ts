/** An error with the message of Android's ErrnoException. */
export function createErrnoError(syscall, errno) {
  return new Error(`${syscall} failed: ${errno} (description)`);
}

/** Turns a synchronous Node function into an asynchronous method that fails as Android does. */
export function createNativeMethod(implementation) {
  return jest.fn(async (...parameters) => {
    try {
      return implementation(...parameters);
    } catch (error) {
      throw error.syscall ? createErrnoError(error.syscall, error.code) : error;
    }
  });
}
