export interface CrashReporter {
  recordError(error: Error): void;
  /** An account's id, never its name or contacts; null on sign-out. */
  setUser(userId: string | null): void;
}

export const silentReporter: CrashReporter = {
  recordError: () => undefined,
  setUser: () => undefined,
};
