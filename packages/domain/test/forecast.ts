import { createTaxCalendar } from './taxCalendar';

/** Fifteen days of one employee at 400, unpaid. The employer cost is in round figures. */
export function createPeriodTotals({ start = '2027-01-01', end = '2027-01-15', ...fields } = {}) {
  return {
    id: start,
    kind: 'ordinary',
    payGroupId: 'main',
    payGroupName: null,
    frequency: null,
    hasMembers: true,
    hasRates: true,
    start,
    end,
    paymentDate: end,
    lineCount: 1,
    grossTotal: '6000.00',
    imssTotal: '153.60',
    employerCostTotal: '1800.00',
    bimonthlyCostTotal: '900.00',
    retirementTotal: '120.00',
    stateTaxTotal: '180.00',
    isrTotal: '162.14',
    infonavitTotal: '0.00',
    netTotal: '5684.26',
    payableAmount: '5684.26',
    requestedAmount: '0.00',
    ...fields,
  };
}

export function createCompanyInput({ companyId = 'A', calendarFields = {}, ...fields } = {}) {
  return {
    companyId,
    companyName: companyId,
    hasBankAccount: true,
    balance: '100000.00',
    invoiceTotals: [],
    disbursements: [],
    transactions: [],
    unconvertedCount: 0,
    periods: [],
    calendar: createTaxCalendar(calendarFields),
    ...fields,
  };
}
