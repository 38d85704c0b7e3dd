import { linksIn } from '../src/features/chat/links';

test.each([
  [
    'Here: Https://Maps.example.com/?q=1,2!',
    [['https://Maps.example.com/?q=1,2', 'maps.example.com']],
  ],
  ['http://example.com, http://example.com', [['http://example.com', 'example.com']]],
  ['https://example.com@example.org/pay', []],
  ['javascript:alert(1) and example.com', []],
])('the links in %s', (text, links) => {
  expect(linksIn(text).map(({ url, host }) => [url, host])).toEqual(links);
});
