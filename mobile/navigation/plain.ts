import type { Feature } from './feature';

export const plainFeature: Feature = { screens: {} };
