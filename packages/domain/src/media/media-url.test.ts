import { getSizedPath, parseMediaUrl, toPrivateUrl } from './media-url';

const BASE_URL = 'https://media.example.com/crosspaws';
const PUBLIC_URL = `${BASE_URL}/ana/photo.jpg`;
const PRIVATE_URL = `${BASE_URL}/private/ana/photo.jpg`;

test.each([
  [PUBLIC_URL, false],
  [PRIVATE_URL, true],
])('parseMediaUrl parses %s', (url, isPrivate) => {
  expect(parseMediaUrl(BASE_URL, url)).toEqual({
    ownerId: 'ana',
    fileName: 'photo.jpg',
    isPrivate,
  });
});

test.each([
  'https://other.example.com/crosspaws/ana/photo.jpg',
  `${BASE_URL}-other/ana/photo.jpg`,
  `${BASE_URL}/ana/../bruno/photo.jpg`,
  `${BASE_URL}/%2e%2e/photo.jpg`,
  `${BASE_URL}/ana/photo.jpg?redirect=other.jpg`,
  `${BASE_URL}/ana/photo.small.jpg`,
  `${BASE_URL}/ana/`,
])('parseMediaUrl rejects %s', (url) => {
  expect(parseMediaUrl(BASE_URL, url)).toBeNull();
});

test.each([PUBLIC_URL, PRIVATE_URL])('toPrivateUrl maps %s to the private URL', (url) => {
  expect(toPrivateUrl(url)).toBe(PRIVATE_URL);
});

test('getSizedPath inserts the size before the extension', () => {
  expect(getSizedPath(PUBLIC_URL, 'small')).toBe(`${BASE_URL}/ana/photo.small.jpg`);
});
