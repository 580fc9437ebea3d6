import type { AbuseReport } from '../moderation/abuse-report';
import { formatReport } from './format-report';

function buildReport(userText: string): AbuseReport {
  return {
    id: 'report-1',
    reporterId: 'ana',
    ownerId: 'claimed-author',
    collectionPath: 'posts',
    documentId: 'post-1',
    reason: 'scam',
    note: userText,
    evidence: { authorId: 'bruno', texts: [userText], photoUrls: [userText] },
    referencedIds: [],
    isMailPending: false,
    status: 'open',
    createdAt: 0,
  };
}

describe('formatReport', () => {
  test.each([
    ['an ANSI escape sequence', '\u001b[2J', '"\\u001b[2J"'],
    ['an 8-bit control sequence', '\u009b2J', '"\\u{9b}2J"'],
    ['a right-to-left override', '\u202eabc', '"\\u{202e}abc"'],
    ['a line separator', 'a\u2028b', '"a\\u{2028}b"'],
    ['a line break', '\r\n  Author:   carla', '"\\r\\n  Author:   carla"'],
  ])('escapes %s', (_description, userText, expectedText) => {
    const output = formatReport(buildReport(userText));

    expect(output).toContain(expectedText);
    expect(output).not.toContain(userText);
  });

  test('keeps printable text in any script', () => {
    expect(formatReport(buildReport('Ñandú 犬 🐕'))).toContain('"Ñandú 犬 🐕"');
  });

  test("names the content's author instead of the one that the reporter claimed", () => {
    const output = formatReport(buildReport(''));

    expect(output).toContain('Author:   bruno');
    expect(output).not.toContain('claimed-author');
  });
});
