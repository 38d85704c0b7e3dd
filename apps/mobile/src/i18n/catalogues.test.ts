import { outlineOf } from '@sdt/testkit/catalogues';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';

test.each(Object.entries({ es, pt }))('%s lacks no message or placeholder', (_, catalogue) => {
  expect(outlineOf(catalogue)).toEqual(outlineOf(en));
});
