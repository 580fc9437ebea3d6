import { toLocated } from '@crosspaws/domain/geo/tiles';
import { NEW_REPORT_STATE, type LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { buildPosterHtml, getPosterContent, isPhoneNumber, normalizePhoneNumber } from './poster';

const STORED_URL = 'https://media.example/ana/pepper.jpg';
const MARKUP = '<script>alert("x")</script>';
const DOG: LostReport['dog'] = {
  id: 'pepper',
  name: 'Pepper',
  breed: 'Beagle',
  size: 'small',
  sex: 'f',
  photoUrl: STORED_URL,
  temperament: [],
};

function renderPoster(overrides: Partial<LostReport> = {}): string {
  const report: LostReport = {
    ...NEW_REPORT_STATE,
    ...toLocated({ lat: 0, lng: 0 }),
    id: 'report',
    ownerId: 'ana',
    dog: DOG,
    districtName: 'Pocitos',
    description: 'Red collar',
    isChatEnabled: true,
    lastSeenAt: new Date(2026, 4, 3, 7, 15).getTime(),
    createdAt: 0,
    ...overrides,
  };
  return buildPosterHtml(
    getPosterContent(report, '', {
      parseUrl: (url) =>
        url === STORED_URL ? { ownerId: 'ana', fileName: 'photo.jpg', isPrivate: false } : null,
    }),
  );
}

test.each([
  ['description', { description: MARKUP }],
  ['district', { districtName: MARKUP }],
  ['name', { dog: { ...DOG, name: MARKUP } }],
  ['breed', { dog: { ...DOG, breed: MARKUP } }],
])('shows HTML in the %s as text', (_fieldName, overrides) => {
  const html = renderPoster(overrides);

  expect(html).toContain('&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt;');
  expect(html).not.toContain('<script');
});

test('loads a photo from the media store', () => {
  expect(renderPoster()).toContain(`<img src="${STORED_URL}"`);
});

test.each(['https://other.example/pepper.jpg', 'file:///pepper.jpg', null])(
  'omits the photo %s',
  (photoUrl) => {
    expect(renderPoster({ dog: { ...DOG, photoUrl } })).not.toContain('<img');
  },
);

test('prints an absolute last-seen date', () => {
  expect(renderPoster()).toContain('Last seen in Pocitos\n3 May 2026, 7:15');
});

test("prints the dog's traits", () => {
  expect(renderPoster()).toContain('Beagle · Small · Female');
});

test("keeps the description's line breaks", () => {
  const html = renderPoster({ description: 'Red collar\nDo not chase' });

  expect(html).toContain('>Red collar\nDo not chase</p>');
  expect(html).toContain('p, strong { white-space: pre-line; }');
});

test('asks for no call without a phone number', () => {
  expect(renderPoster()).not.toContain('Please call');
});

test.each([
  '099123456',
  '(09) 555-0100',
  '(+598) 99 123 456',
  '\u202a+598 99\u2011123\u202c',
  '٠٩٩١٢٣٤٥٦',
])('accepts the phone number %s', (text) => {
  expect(isPhoneNumber(normalizePhoneNumber(text))).toBe(true);
});

test.each(['call me', '12', '<b>099</b>'])('rejects the phone number %s', (text) => {
  expect(isPhoneNumber(text)).toBe(false);
});
