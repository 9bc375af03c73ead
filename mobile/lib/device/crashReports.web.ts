export function startCrashReports(): void {}

export function identifyInReports(_userId: string): void {}

export function reportError(error: unknown): void {
  console.error(error);
}
