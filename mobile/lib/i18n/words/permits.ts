import type { Words } from '../types';

export const permitsWords = {} satisfies Words;

export const permitsRefusals = {};
