export function defineBackgroundCheck(_check: () => Promise<void>): void {}

export async function startBackgroundCheck(): Promise<void> {}
