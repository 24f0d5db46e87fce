import { t } from 'i18next';
import * as z from 'zod';

/** A whole number typed as text. A blank one is 0. */
export const digitsSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, { error: () => t('errors.validation.integer') })
  .transform(Number);
