import { dateSchema } from '@workforce/domain/calendar';
import {
  addMonths,
  getMonth,
  getMonthEnd,
  getMonthStart,
} from '@workforce/domain/compliance/months';
import { describeIssue } from '@workforce/domain/validation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useToday } from '../../companies/useToday';
import { useShareExport, type ExportRequest } from './useShareExport';

const datesSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema, asOf: dateSchema })
  .refine(
    ({ startDate, endDate }) => startDate <= endDate,
    describeIssue('EXPORT_ENDS_BEFORE_START', 'is before startDate', { path: ['endDate'] }),
  );

function buildRequest(
  report: ExportRequest['report'],
  { startDate, endDate, asOf }: z.infer<typeof datesSchema>,
): ExportRequest {
  if (report === 'aging') return { report, asOf };
  if (report === 'transactions') return { report, filter: { startDate, endDate } };
  return { report, filter: { issuedFrom: startDate, issuedThrough: endDate } };
}

export function ExportFormScreen({ route }: ScreenProps<'ExportForm'>): ReactNode {
  const { report } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const shareExport = useShareExport();
  const previousMonth = addMonths(getMonth(today), -1);
  const form = useZodForm(datesSchema, {
    startDate: getMonthStart(previousMonth),
    endDate: getMonthEnd(previousMonth),
    asOf: today,
  });
  const fieldNames = report === 'aging' ? (['asOf'] as const) : (['startDate', 'endDate'] as const);

  return (
    <FormScreen
      title={t(`compliance.exports.reports.${report}`)}
      form={form}
      submitLabel={t('compliance.exports.action')}
      onSubmit={(dates) => shareExport(buildRequest(report, dates))}
    >
      <Section footnote={t(`compliance.exports.hints.${report}`)}>
        {fieldNames.map((name) => (
          <DateField key={name} form={form} name={name} label={t(`compliance.exports.${name}`)} />
        ))}
      </Section>
    </FormScreen>
  );
}
