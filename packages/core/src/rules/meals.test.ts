import { expect, test } from 'vitest';
import { mealsAt, suggestedStart } from './meals';

test.each([
  ['16:30', []],
  ['20:30', ['dinner', 'drinks']],
  ['03:59', ['drinks']],
])('a table at %s is %j', (time, expected) => {
  expect(mealsAt(`2027-03-12T${time}`)).toEqual(expected);
});

test.each([
  ['09:10', '19:00'],
  ['18:29', '19:00'],
  ['18:30', '19:30'],
  ['21:40', '21:59'],
])('at %s, dinner is suggested for %s', (now, start) => {
  const dinner = { date: '2027-03-12', meal: 'dinner' } as const;
  expect(suggestedStart(dinner, `2027-03-12T${now}`)).toBe(`2027-03-12T${start}`);
});
