import { phoneSchema } from '../phones';

const PHONE_PUNCTUATION_PATTERN = /[\s()+.-]/g;

/** Rewrites a whole or partial phone number as it is stored. Any other search is unchanged. */
export function normalizeCandidateSearch(search: string): string {
  const digits = search.replace(PHONE_PUNCTUATION_PATTERN, '');
  if (!/^\d+$/.test(digits)) return search;
  return phoneSchema.safeParse(search).data ?? digits;
}
