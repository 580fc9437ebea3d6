import { formatSitCount } from './sit-text';

test.each([
  [false, '2 offers'],
  [true, '2+ offers'],
])('formats a count with hasMore %s as "%s"', (hasMore, expected) => {
  expect(formatSitCount('offers', { items: [{}, {}], hasMore })).toBe(expected);
});
