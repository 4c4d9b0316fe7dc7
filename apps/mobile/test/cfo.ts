import { screen, waitFor } from '@testing-library/react-native';
import { addDays, DEFAULT_TIME_ZONE, getLocalDate } from '@workforce/domain/calendar';
import { openSection } from './interactions';
import { renderSignedInApp } from './renderApp';

export function getPastDate(dayCount: number) {
  return addDays(getLocalDate(new Date(), DEFAULT_TIME_ZONE), -dayCount);
}

export function getInvoiceDates(daysPastDue: number) {
  return { issueDate: getPastDate(daysPastDue + 30), dueDate: getPastDate(daysPastDue) };
}

export async function renderFinance(client, company, options = {}) {
  const app = await renderSignedInApp(client, company, options);
  await openSection('Finance');
  await screen.findByText('Receivables');
  return app;
}

/** Waits until the first row titled `name` shows `text`. */
export async function expectFigure(name: string | RegExp, text: string) {
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name })[0]).toHaveTextContent(text, { exact: false }),
  );
}
