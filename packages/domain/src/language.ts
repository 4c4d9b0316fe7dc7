import { z } from 'zod';

export const languageSchema = z.enum(['es', 'en']).default('es');
export type Language = z.infer<typeof languageSchema>;

export const localesByLanguage: Record<Language, string> = { es: 'es-MX', en: 'en-US' };

/** A text for each name, in each language. */
export type Labels<Name extends string> = Record<Name, Record<Language, string>>;

export function selectLabels<Name extends string>(
  labels: Labels<Name>,
  language: Language,
): Record<Name, string> {
  const names = Object.keys(labels) as Name[];
  const entries = names.map((name) => [name, labels[name][language]]);
  return Object.fromEntries(entries) as Record<Name, string>;
}
