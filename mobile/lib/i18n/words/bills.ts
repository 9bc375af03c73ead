import type { Words } from '../types';

export const billsWords = {} satisfies Words;

export const billsRefusals = {};
