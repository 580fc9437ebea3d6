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

export function formatReport(report: AbuseReport): string {
  return [
    `Report ${report.id}`,
    `Filed:    ${new Date(report.createdAt).toISOString()} by ${report.reporterId}`,
    `Reason:   ${report.reason}`,
    `Note:     ${quoteText(report.note)}`,
    `Content:  ${report.collectionPath}/${report.documentId}`,
    ...formatEvidence(report.evidence),
  ].join('\n  ');
}
