import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { describeIssue } from './validation';

const DEFAULT_COUNTRY = 'MX';

/** Dialing prefixes that Mexico dropped in 2019. Address books and WhatsApp still have them. */
const OBSOLETE_PREFIX_PATTERN = /^\+52(?:521|044|045|01|1)(?=\d{10}$)/;

function normalizePhone(text: string): string {
  const phone = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  return phone?.number.replace(OBSOLETE_PREFIX_PATTERN, '+52') ?? text;
}

/** A number as people type it, normalized to E.164. One without a country code is Mexican. */
export const phoneSchema = z
  .string()
  .max(40, { abort: true })
  .overwrite(normalizePhone)
  .refine(
    (phone) => parsePhoneNumberFromString(phone)?.isPossible() === true,
    describeIssue('INVALID_PHONE', 'must have 10 digits, or + and a country code'),
  );

/** `81 1234 5678` for a Mexican E.164 number, and the international form for any other. */
export function formatPhone(e164Number: string): string {
  const phone = parsePhoneNumberFromString(e164Number);
  if (!phone) return e164Number;
  return phone.country === DEFAULT_COUNTRY ? phone.formatNational() : phone.formatInternational();
}

/** Opens a WhatsApp chat with an E.164 number, with `text` as its draft. */
export function getWhatsAppUrl(e164Number: string, text?: string): string {
  const query = text ? `?text=${encodeURIComponent(text)}` : '';
  return `https://wa.me/${e164Number.slice(1)}${query}`;
}
