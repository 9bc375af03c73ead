import { statements } from './statements';

export const pocket = statements(``);
