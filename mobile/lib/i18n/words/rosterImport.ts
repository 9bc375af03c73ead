import type { Words } from '../types';

export const rosterImportWords = {} satisfies Words;

export const rosterImportRefusals = {};
