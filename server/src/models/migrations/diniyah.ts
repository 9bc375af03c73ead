import { statements } from './statements';

export const diniyah = statements(``);
