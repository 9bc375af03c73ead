import { statements } from './statements';

export const permits = statements(``);
