import { DEFAULT_TIME_ZONE, getLocalDate } from '@workforce/domain/calendar';
import { addMonths, getMonth } from '@workforce/domain/compliance/months';
import { openSection } from './interactions';
import { renderSignedInApp } from './renderApp';

/** The 15th of the month that is `monthCount` before the current one. */
export function getPastMonthDate(monthCount) {
  return `${addMonths(getMonth(getLocalDate(new Date(), DEFAULT_TIME_ZONE)), -monthCount)}-15`;
}

export async function openTaxes(company, member = company.owner) {
  const app = await renderSignedInApp(member, company);
  await openSection('Taxes');
  return app;
}
