import { describe, expect, it } from 'vitest';
import { formatPhone, phoneSchema } from './phones';

describe('phoneSchema', () => {
  it.each([
    '81 1234 5678',
    '(81) 1234-5678',
    '8112345678',
    '+52 81 1234 5678',
    '52 81 1234 5678',
    '+52 1 81 1234 5678',
    '5218112345678',
    '044 81 1234 5678',
    '01 81 1234 5678',
    '\u202a+52 81 1234 5678\u202c',
  ])('normalizes %s to E.164', (text) => {
    expect(phoneSchema.parse(text)).toBe('+528112345678');
  });

  it('keeps another country code', () => {
    expect(phoneSchema.parse('+1 (956) 555-0142')).toBe('+19565550142');
  });

  it.each(['1234 5678', '81 1234 56789', 'sin teléfono', '+999 1'])('rejects %s', (text) => {
    expect(phoneSchema.safeParse(text).success).toBe(false);
  });
});

describe('formatPhone', () => {
  it.each([
    ['+528112345678', '81 1234 5678'],
    ['+19565550142', '+1 956 555 0142'],
  ])('formats %s as %s', (phone, expectedText) => {
    expect(formatPhone(phone)).toBe(expectedText);
  });
});
