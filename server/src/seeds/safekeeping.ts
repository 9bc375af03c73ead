import type { Cast, Stage } from './stage';

export async function seedSafekeeping(_stage: Stage, _cast: Cast): Promise<void> {}
