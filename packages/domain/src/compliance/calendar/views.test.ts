import { expect, it } from 'vitest';
import { createTaxCalendar } from '../../../test/taxCalendar';
import { findObligation } from './obligations';
import { getCalendarMonth, getUpcomingObligations, listOverdueObligations } from './views';

const DECEMBER_IMSS = { kind: 'imss', periodStart: '2026-12-01' };

function listJanuaryKinds(fields) {
  const { obligations } = getCalendarMonth(createTaxCalendar(fields), '2027-01');
  return obligations.map(({ kind }) => kind);
}

it("leaves out December's ISN, which was due before the company's creation", () => {
  expect(listJanuaryKinds({})).toEqual(['federalTaxes', 'imss', 'rcvAndInfonavit']);
});

it('leaves out a disabled kind', () => {
  expect(listJanuaryKinds({ disabledKinds: ['imss'] })).not.toContain('imss');
});

it('keeps a filed obligation of a disabled kind', () => {
  expect(listJanuaryKinds({ disabledKinds: ['imss'], filings: [DECEMBER_IMSS] })).toContain('imss');
});

it.each([
  ['2026-12-31', ['icsoe', 'sisub']],
  ['2027-01-01', []],
])('lists for a REPSE provider since %s the reports %j', (repseStartDate, expectedKinds) => {
  expect(listJanuaryKinds({ repseStartDate }).slice(3)).toEqual(expectedKinds);
});

it.each([
  ['2027-01-18', [], 'pending'],
  ['2027-01-19', [], 'overdue'],
  ['2027-01-19', [DECEMBER_IMSS], 'filed'],
])('on %s with filings %j has the status %s', (today, filings, status) => {
  expect(findObligation(createTaxCalendar({ today, filings }), DECEMBER_IMSS).status).toBe(status);
});

it.each([
  ['imss', '2027-01-15'],
  ['rcvAndInfonavit', '2027-02-01'],
])('finds no %s for %s, which starts no period', (kind, periodStart) => {
  expect(findObligation(createTaxCalendar(), { kind, periodStart })).toBeUndefined();
});

it('keeps the oldest overdue obligation first after five years', () => {
  const { overdue } = getUpcomingObligations(createTaxCalendar({ today: '2032-01-12' }));

  expect(overdue[0].id).toBe('federalTaxes/2026-12-01');
});

it('lists as upcoming all five obligations that share a due date', () => {
  const { pending } = getUpcomingObligations(createTaxCalendar({ repseStartDate: '2026-01-01' }));

  expect(pending.map(({ dueDate }) => dueDate)).toEqual(Array(5).fill('2027-01-18'));
});

it('pages overdue obligations that share a due date', () => {
  const calendar = createTaxCalendar({ today: '2027-01-19' });

  const firstPage = listOverdueObligations(calendar, { limit: 2 });
  const secondPage = listOverdueObligations(calendar, { limit: 2, cursor: firstPage.nextCursor });

  expect([firstPage, secondPage]).toMatchObject([
    { items: [{ kind: 'federalTaxes' }, { kind: 'imss' }] },
    { items: [{ kind: 'rcvAndInfonavit' }], nextCursor: null },
  ]);
});
