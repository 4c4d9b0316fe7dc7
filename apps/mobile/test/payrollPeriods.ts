import { openSection, pressText } from './interactions';
import { renderSignedInApp } from './renderApp';

export async function openPayroll(company, member = company.owner) {
  await renderSignedInApp(member, company);
  await openSection('Payroll');
}

/** The company must have one period, in 2027. */
export async function openOnlyPeriod({ company }, member?) {
  await openPayroll(company, member);
  await pressText(/ – .*, 2027$/);
}
