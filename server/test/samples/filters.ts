import { shiftDate } from '@pondok/core';
import { today } from './scene';

type Query = Record<string, string>;

function oneOf(name: string, ...values: string[]): Query[] {
  return values.map((value) => ({ [name]: value }));
}

/** Every way to combine a list's filters, each of which may also be left out. */
export function everyFilterOf(
  list: string,
  { studentId, search }: { studentId: string; search: string },
): Query[] {
  const student = oneOf('studentId', studentId);
  const anyone = [...student, ...oneOf('classGroup', '7A'), ...oneOf('q', search, 'a')];
  const [from, to] = [shiftDate(today(), -300), shiftDate(today(), -270)];
  const dates: Query[] = [{ from }, { to }, { from, to }];
  const filters: Record<string, Query[][]> = {
    listDeposits: [student, dates, oneOf('type', 'ghaib', 'tasmi'), oneOf('juz', '30', '15')],
    listBills: [
      anyone,
      oneOf('month', today().slice(0, 7), from.slice(0, 7)),
      [
        ...oneOf('status', 'unpaid', 'pending', 'paid', 'overdue', 'void'),
        ...oneOf('open', 'true', 'false'),
      ],
    ],
    listPayments: [student, dates, oneOf('status', 'pending', 'confirmed', 'rejected')],
    listPermits: [
      anyone,
      dates,
      oneOf('status', 'pending', 'approved', 'returned'),
      oneOf('type', 'home', 'sick'),
    ],
  };
  return filters[list]!.reduce<Query[]>(
    (queries, choices) =>
      queries.flatMap((query) => [query, ...choices.map((choice) => ({ ...query, ...choice }))]),
    [{}],
  );
}
