import { statements } from './statements';

export const operations = statements(``);
