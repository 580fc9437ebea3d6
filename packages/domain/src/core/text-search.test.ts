import { matchesSearchText } from './text-search';

test.each(['RODÓ', '  jose   rodo ', 'rodo, parque', ''])('"%s" finds the park', (searchText) => {
  expect(matchesSearchText('Parque José Enrique Rodo', searchText)).toBe(true);
});

test('a word that the name lacks prevents a match', () => {
  expect(matchesSearchText('Parque José Enrique Rodo', 'parque batlle')).toBe(false);
});

test('case is ignored in non-Latin scripts', () => {
  expect(matchesSearchText('Парк Горького', 'горьк')).toBe(true);
});
