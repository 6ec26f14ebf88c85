export const createCrashReporter = () => ({ reportError() {}, reportFailedSync() {} });
