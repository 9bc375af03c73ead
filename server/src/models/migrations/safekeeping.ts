import { statements } from './statements';

export const safekeeping = statements(``);
