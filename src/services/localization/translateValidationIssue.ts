import { t } from 'i18next';
import type * as z from 'zod';

const isBlank = (input: unknown) =>
  input === undefined || input === null || (typeof input === 'string' && input.trim() === '');

// A regular expression cannot describe itself, so the field's name selects the message.
function translatePatternIssue(fieldName: PropertyKey | undefined): string {
  if (fieldName === 'email') return t('errors.validation.email');
  if (fieldName === 'unitCost' || fieldName === 'packPrice') return t('errors.validation.unitCost');
  return t('errors.validation.invalid');
}

/** The zod error map: turns a failed rule of a generated schema into a message for the user. */
export function translateValidationIssue(issue: z.core.$ZodRawIssue): string {
  if (isBlank(issue.input)) return t('errors.validation.required');

  switch (issue.code) {
    case 'too_small': {
      const count = Number(issue.minimum);
      if (issue.origin === 'string') return t('errors.validation.minLength', { count });
      if (issue.origin === 'array') return t('errors.validation.minItems', { count });
      return t('errors.validation.minimum', { count });
    }
    case 'too_big': {
      const count = Number(issue.maximum);
      if (issue.origin === 'string') return t('errors.validation.maxLength', { count });
      if (issue.origin === 'array') return t('errors.validation.maxItems', { count });
      return t('errors.validation.maximum', { count });
    }
    case 'invalid_type':
      return issue.expected === 'int' || issue.expected === 'number'
        ? t('errors.validation.integer')
        : t('errors.validation.invalid');
    case 'invalid_format':
      return translatePatternIssue(issue.path?.at(-1));
    case 'invalid_value':
      return t('errors.validation.option');
    default:
      return t('errors.validation.invalid');
  }
}
