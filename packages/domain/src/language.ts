import { z } from 'zod';

export const languageSchema = z.enum(['es', 'en']).default('es');
export type Language = z.infer<typeof languageSchema>;

export const localesByLanguage: Record<Language, string> = { es: 'es-MX', en: 'en-US' };
