import { NOTIFICATION_KINDS, problems } from '@pondok/core';
import { INDONESIAN_REFUSALS, WORDS } from '../lib/i18n/words';
import { NOTICES } from '../lib/notices';

test('every refusal has its Indonesian', () => {
  expect(Object.keys(INDONESIAN_REFUSALS).sort()).toEqual(Object.keys(problems).sort());
});

test('every kind of notification has its wording', () => {
  expect(Object.keys(NOTICES).sort()).toEqual([...NOTIFICATION_KINDS].sort());
});

test('both languages of a text take the same values', () => {
  const slotsOf = (text) => String(text.match(/{{\w+}}/g)?.sort());
  expect(
    Object.entries(WORDS).filter(
      ([, [english, indonesian]]) => slotsOf(english) !== slotsOf(indonesian),
    ),
  ).toEqual([]);
});
