import { statements } from './statements';

export const bills = statements(``);
