import { createMembers, hostTable } from '@sdt/testkit';
import { expect, test } from './fixtures';

test.use({ serverOptions: { at: '2031-03-10T10:00:00Z' } });

test('the built app shows a table nearby, until the clock passes it', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const [host, visitor] = await createMembers(server, 2);
  await hostTable(server, host, { title: 'Sample supper', startLocal: '2031-03-11T19:00' });

  const page = await openPhone({ as: visitor });
  expect(page.viewportSize()).toEqual({ width: 390, height: 844 });
  await expect(page.getByText('Sample supper')).toBeVisible();

  await travelTo('2031-03-12T10:00:00Z');
  await page.reload();
  await expect(page.getByText('No tables here yet')).toBeVisible();
});
