import { z } from 'zod';
import { describeIssue } from './validation';

// Control characters other than tab and line breaks, and unpaired surrogates.
const INVALID_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Trimmed text of up to `maxLength` characters, which may be empty. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .normalize('NFC')
    .trim()
    .max(maxLength)
    .refine(
      (text) => !INVALID_CHARACTER_PATTERN.test(text),
      describeIssue('INVALID_CHARACTERS', 'contains a control character'),
    );
}

/** Trimmed text of 1 to `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1);
}

/** Lower case, as PostgreSQL prints a uuid, so that ids compare equal as strings. */
export const idSchema = z.guid().toLowerCase();

/** In lower case and without accents. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? []
  );
}
