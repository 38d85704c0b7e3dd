import { outlineOf } from '@sdt/testkit/catalogues';
import { expect, test } from 'vitest';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';

test.each(Object.entries({ es, pt }))('%s lacks no problem or placeholder', (_, catalogue) => {
  expect(outlineOf(catalogue)).toEqual(outlineOf(en));
});
