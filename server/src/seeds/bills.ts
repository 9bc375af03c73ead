import type { Cast, Stage } from './stage';

export async function seedBills(_stage: Stage, _cast: Cast): Promise<void> {}
