import { addDays } from '@workforce/domain/calendar';
import { listUnfiledObligations } from '@workforce/domain/compliance/calendar/obligations';
import type { CalendarSettingsChanges } from '@workforce/domain/compliance/calendar/settings';
import { getCompany, getToday } from '../../src/features/companies/repository';
import {
  editCalendarSettings,
  fileObligation,
  getTaxCalendar,
} from '../../src/features/compliance/calendar/service';
import { attachPdf, renderDemoPdf, type SeedContext } from './demoPdf';

const HISTORY_DAY_COUNT = 45;

const settingsByCompanyName: Record<string, CalendarSettingsChanges> = {
  'Autopartes Sierra Madre': { state: 'NLE' },
  'Ensambles de la Frontera': { state: 'BCN', usesSixthDigit: true },
  'Talento Industrial del Bajío': { state: 'QUE', repseStartDate: '2022-01-01' },
};

/** Files everything that has fallen due, each with its receipt, except the latest DIOT. */
export async function seedFilings(context: SeedContext): Promise<void> {
  const { name } = await getCompany(context, context.companyId);
  const today = await getToday(context);
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  await editCalendarSettings(context, { ...settingsByCompanyName[name], startDate });

  const obligations = listUnfiledObligations(await getTaxCalendar(context), addDays(today, -1));
  const latestDiot = obligations.filter(({ kind }) => kind === 'diot').at(-1);
  const receipt = await renderDemoPdf('Acuse de recibo', name);
  for (const [index, { id, kind, periodStart, dueDate }] of obligations.entries()) {
    if (id === latestDiot?.id) continue;
    const reference = `${dueDate.replaceAll('-', '')}${4170 + index}`;
    const filing = await fileObligation(context, {
      kind,
      periodStart,
      filedDate: dueDate,
      reference,
    });
    await attachPdf(context, { entity: 'taxFilings', id: filing.id }, receipt);
  }
}
