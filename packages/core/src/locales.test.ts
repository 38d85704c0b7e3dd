import { expect, test } from 'vitest';
import { locales, translate } from './locales';

const catalogue = {
  table: { seats_one: 'one', seats_other: 'other', invite: '{{title}}, {{when}}' },
};

test.each(locales)('%s picks plurals as CLDR does', (locale) => {
  const rules = new Intl.PluralRules(locale);
  for (const count of [0, 0.5, 1, 1.5, 2, 11, 21, 101]) {
    expect(translate(catalogue, 'table.seats', locale, { count })).toBe(rules.select(count));
  }
});

test('a value stays text, whatever it looks like', () => {
  const values = { title: '{{when}} $& <b>', when: 'today' };
  expect(translate(catalogue, 'table.invite', 'en', values)).toBe('{{when}} $& <b>, today');
});
