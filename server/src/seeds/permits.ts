import type { Cast, Stage } from './stage';

export async function seedPermits(_stage: Stage, _cast: Cast): Promise<void> {}
