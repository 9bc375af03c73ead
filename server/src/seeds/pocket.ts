import type { Cast, Stage } from './stage';

export async function seedPocket(_stage: Stage, _cast: Cast): Promise<void> {}
