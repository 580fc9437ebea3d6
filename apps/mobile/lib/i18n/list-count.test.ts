import { range } from 'es-toolkit/math/range';
import { i18n } from './i18n';
import { getCountOptions } from './list-count';

test.each([
  [1, false, '1 dog'],
  [40, false, '40 dogs'],
  [1, true, '1+ dogs'],
  [40, true, '40+ dogs'],
])('counts %d items with hasMore %s as "%s"', (length, hasMore, expectedText) => {
  const options = getCountOptions({ items: range(length), hasMore });

  expect(i18n.getFixedT('en', 'posts')('tiles.Adoption.count', options)).toBe(expectedText);
});
