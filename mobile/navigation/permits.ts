import type { Feature } from './feature';

export const permitsFeature: Feature = { screens: {} };
