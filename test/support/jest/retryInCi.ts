// The emulator can miss a commit that coincides with a new listener, or time out on its own locks.
if (process.env.CI) {
  jest.retryTimes(2, { logErrorsBeforeRetry: true });
}
