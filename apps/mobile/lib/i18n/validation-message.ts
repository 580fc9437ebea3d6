import { getIssueErrorCode } from '@crosspaws/domain/core/errors';
import type { z } from 'zod';
import { formatDecimal } from './format';
import { i18n } from './i18n';

const LIMIT_FRACTION_DIGITS = 3;

function getMinimumMessage(issue: z.core.$ZodRawIssue<z.core.$ZodIssueTooSmall>): string {
  const minimum = Number(issue.minimum);
  const limit = formatDecimal(minimum, LIMIT_FRACTION_DIGITS);
  if (issue.origin === 'array') return i18n.t('validation.chooseAtLeast', { count: minimum });
  if (issue.origin === 'string') return i18n.t('validation.tooShort', { limit });
  return i18n.t(issue.inclusive ? 'validation.atLeast' : 'validation.moreThan', { limit });
}

function getMaximumMessage(issue: z.core.$ZodRawIssue<z.core.$ZodIssueTooBig>): string {
  const limit = formatDecimal(Number(issue.maximum), LIMIT_FRACTION_DIGITS);
  if (issue.origin === 'array') return i18n.t('validation.chooseAtMost', { limit });
  if (issue.origin === 'string') return i18n.t('validation.tooLong', { limit });
  return i18n.t(issue.inclusive ? 'validation.atMost' : 'validation.lessThan', { limit });
}

function isBlank(input: unknown): boolean {
  return input === undefined || input === null || input === '';
}

/** A zod error map that describes `issue` in the current language. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  const errorCode = getIssueErrorCode(issue);
  if (errorCode) return i18n.t(errorCode, { ns: 'errors' });
  if (issue.code === 'invalid_value') {
    return i18n.t(issue.values.length > 1 ? 'validation.chooseOne' : 'validation.required');
  }
  if (isBlank(issue.input)) return i18n.t('validation.required');
  if (issue.code === 'too_small') return getMinimumMessage(issue);
  if (issue.code === 'too_big') return getMaximumMessage(issue);
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return i18n.t('invalid-email', { ns: 'errors' });
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return i18n.t('validation.wholeNumber');
  }
  if (issue.code === 'invalid_type' && issue.expected === 'number') {
    return i18n.t('validation.number');
  }
  return i18n.t('validation.invalid');
}
