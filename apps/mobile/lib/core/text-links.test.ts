import { splitLinks } from './text-links';

function listUrls(text: string): string[] {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

test.each([
  ['See https://example.com/map?id=12345678.', 'https://example.com/map?id=12345678'],
  ['(www.example.com)', 'https://www.example.com'],
  ['Write to ana@example.com', 'mailto:ana@example.com'],
  ['Call 099 123 456.', 'tel:099123456'],
  ['Call 099 123 456 18:30', 'tel:099123456'],
  ['+598 99 123 456', 'tel:+59899123456'],
  ['Vet: (02) 2712-3456', 'tel:0227123456'],
])('%j links to %s', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'On 2027-01-08 at 18:30',
  'On 08.01.2027',
  'Open 10.00-18.30',
  'It costs 12.500.000',
  'Room 1234',
  'file:///etc/hosts',
  'javascript:alert(1)',
])('%j has no link', (text) => {
  expect(listUrls(text)).toEqual([]);
});

test('the segments hold the whole text', () => {
  const text = '🐕 example.com\nor 099 123 456, room 12';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
