import { createDefaultSettings } from '../src/compliance/calendar/settings';

/** The calendar of a company that was created today, 12 January 2027. */
export function createTaxCalendar({ today = '2027-01-12', filings = [], ...settings } = {}) {
  const taxpayer = { ...createDefaultSettings('2027-01-12'), rfc: 'EKU9003173C9', ...settings };
  return { taxpayer, filings, today };
}
