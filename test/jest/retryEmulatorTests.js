// Under load the Firestore emulator's listeners are not thread-safe: a new listener can miss a write,
// and a commit can fail with UNKNOWN while another client's listener closes. A test gets one more
// run, and its first failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
