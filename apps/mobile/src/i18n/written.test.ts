import { written } from './written';

test('what was written before a restart is not written again', () => {
  written.recall('19:00', () => '7 pm');
  written.restore(JSON.parse(JSON.stringify(written.snapshot())));
  expect(written.recall('19:00', () => 'again')).toBe('7 pm');
});

test('only what was used lately is kept', () => {
  written.restore();
  for (let index = 0; index < 1000; index++) {
    written.recall('often', () => `at ${index}`);
    written.recall(`once ${index}`, () => '');
  }
  expect(written.snapshot().length).toBeLessThanOrEqual(300);
  expect(written.recall('often', () => 'again')).toBe('at 0');
});
