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

test.each([
  ['schlosspark', 'Schloßpark'],
  ['SCHLOẞ PARK', 'Schlosspark'],
  ['schlosspark', 'Schloss-Park'],
  ['sondermarken', 'Søndermarken'],
  ['soendermarken', 'Søndermarken'],
  ['faelledparken', 'Fælledparken'],
  ['goerlitzer', 'Görlitzer Park'],
  ['lazienki', 'Łazienki Królewskie'],
  ['YILDIZ', 'Yıldız Parkı'],
  ['κηποσ', 'Εθνικός Κήπος'],
  ['st jamess', 'St. James’s Park'],
  ['kapiolani', 'Kapiʻolani Park'],
  ['\u200bro\u00addo\u00a0', 'Rodó'],
  ['ｒｏｄｏ 🐕', 'Rodó'],
])('"%s" finds %s', (searchText, name) => {
  expect(matchesSearchText(name, searchText)).toBe(true);
});
