import { statements } from './statements';

export const media = statements(``);
