import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillField, openSection, pressText } from './interactions';
import { renderSignedInApp } from './renderApp';

export async function openEmployees(company, member = company.owner) {
  const app = await renderSignedInApp(member, company);
  await openSection('Employees');
  return app;
}

export async function openEmployee(company, employee, member = company.owner) {
  const app = await openEmployees(company, member);
  if (employee.status === 'terminated') await fillField('Name or number', employee.name);
  await pressText(employee.name);
  await screen.findByText('Hire date');
  return app;
}

/** Opens one of the tabs of an employee's record. */
export async function pressRecordTab(name: string) {
  const tab = await screen.findByRole(/^(tab|button)$/, { name });
  await act(async () => void fireEvent.press(tab));
}
