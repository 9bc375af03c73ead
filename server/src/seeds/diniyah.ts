import type { Cast, Stage } from './stage';

export async function seedDiniyah(_stage: Stage, _cast: Cast): Promise<void> {}
