import type { Words } from '../types';

export const operationsWords = {} satisfies Words;

export const operationsRefusals = {};
