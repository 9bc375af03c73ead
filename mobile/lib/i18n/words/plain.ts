import type { Words } from '../types';

export const plainWords = {} satisfies Words;

export const plainRefusals = {};
