import type { Words } from '../types';

export const settingsWords = {} satisfies Words;

export const settingsRefusals = {};
