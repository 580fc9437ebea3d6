import { find } from 'linkifyjs';

/** Digit groups such as `099 123 456`, `+598 99 123 456` or `(02) 2712-3456`. */
const NUMBER_PATTERN = /((?:\+|\B\(|\b)\d(?:(?:[ .-]|\) ?| ?\()?\d)+\b(?!:\d))/;
/** A date, a range of years or times, or an amount with thousands separators. */
const NON_PHONE_PATTERN =
  /^(?:\d{4}[.-]\d\d[.-]\d\d\b|\d\d?[.-]\d\d?[.-]\d{4}\b|20\d\d-20\d\d$|\d\d?\.\d\d-\d\d?\.\d\d$|[1-9]\d{0,2}(?:\.\d{3})+$)/;
const MIN_PHONE_DIGIT_COUNT = 8;
const MAX_PHONE_DIGIT_COUNT = 15;
/** Another scheme could open a file, or an action in another app. */
const ALLOWED_URL_PATTERN = /^(?:https?|mailto):/i;

interface TextSegment {
  text: string;
  /** What a tap opens. Absent for plain text. */
  url?: string;
}

function getPhoneUrl(number: string): string | undefined {
  const digits = number.replace(/\D/g, '');
  const hasPhoneLength =
    digits.length >= MIN_PHONE_DIGIT_COUNT && digits.length <= MAX_PHONE_DIGIT_COUNT;
  if (!hasPhoneLength || NON_PHONE_PATTERN.test(number)) return undefined;
  return `tel:${number.startsWith('+') ? '+' : ''}${digits}`;
}

function splitPhoneNumbers(text: string): TextSegment[] {
  // `split` puts each captured number at an odd index.
  return text
    .split(NUMBER_PATTERN)
    .map((part, index) => ({ text: part, url: index % 2 === 1 ? getPhoneUrl(part) : undefined }));
}

/** Splits `text` at its web addresses, email addresses and phone numbers. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { href, start, end } of find(text, { defaultProtocol: 'https' })) {
    if (!ALLOWED_URL_PATTERN.test(href)) continue;
    segments.push(...splitPhoneNumbers(text.slice(offset, start)));
    segments.push({ text: text.slice(start, end), url: href });
    offset = end;
  }
  segments.push(...splitPhoneNumbers(text.slice(offset)));
  return segments.filter((segment) => segment.text !== '');
}
