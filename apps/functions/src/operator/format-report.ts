import type { AbuseReport, Evidence } from '../moderation/abuse-report';

/** Control, formatting and separator characters, of which JSON escapes only the first 32. */
const NON_PRINTING_PATTERN = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

/** One quoted line that cannot move the cursor, reorder the output or imitate another field. */
function quoteText(text: string): string {
  return JSON.stringify(text).replace(
    NON_PRINTING_PATTERN,
    (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`,
  );
}

function formatEvidence(evidence: Evidence | null): string[] {
  if (!evidence) return ['Evidence: none; the content was absent or hidden from the reporter'];
  return [
    `Author:   ${evidence.authorId}`,
    ...evidence.texts.map((text) => `Text:     ${quoteText(text)}`),
    ...evidence.photoUrls.map((url) => `Photo:    ${quoteText(url)}`),
  ];
}

/** The reporter's copy, where the author changed or deleted the content before the report. */
function formatSeenText({ seenText, evidence }: AbuseReport): string[] {
  const evidenceText = evidence?.texts.join('\n') ?? '';
  if (!seenText || seenText.split('\n').every((line) => evidenceText.includes(line))) return [];
  return [`Seen:     ${quoteText(seenText)} (unverified, from the reporter's phone)`];
}

export function formatReport(report: AbuseReport): string {
  return [
    `Report ${report.id}`,
    `Filed:    ${new Date(report.createdAt).toISOString()} by ${report.reporterId}`,
    `Reason:   ${report.reason}`,
    `Note:     ${quoteText(report.note)}`,
    `Content:  ${report.collectionPath}/${report.documentId}`,
    ...formatEvidence(report.evidence),
    ...formatSeenText(report),
  ].join('\n  ');
}
