import { addDays } from '@workforce/domain/calendar';
import { getMonthPart } from '@workforce/domain/payroll/payCalendar';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../ui/form/DateField';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useToday } from '../../companies/useToday';
import { DownloadButtons } from '../../employees/roster/DownloadButtons';
import { ImportScreen } from '../imports/ImportScreen';
import { FigureSections } from './FigureSections';
import { useOpeningFiles } from './queries';

const HALF_MONTH_DAYS = 15;

export function OpeningImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { sendFile, fetchTemplate } = useOpeningFiles();
  const { start } = getMonthPart(useToday(), HALF_MONTH_DAYS);
  const form = useForm({ defaultValues: { asOf: addDays(start, -1) } });
  return (
    <ImportScreen
      title={t('payrollOpenings.title')}
      sendFile={sendFile}
      renderPlan={({ totals }) => (
        <>
          {totals.length > 0 && <Notice tone="info" message={t('payrollOpenings.compareTotals')} />}
          <FigureSections figures={totals} />
        </>
      )}
    >
      <Section>
        <Row
          icon="swap-horizontal"
          title={t('payrollOpenings.purpose')}
          subtitle={t('payrollOpenings.purposeHint')}
        />
      </Section>
      <Section title={t('payrollImports.template')} footnote={t('payrollOpenings.correctionHint')}>
        <DateField
          form={form}
          name="asOf"
          label={t('payrollOpenings.asOf')}
          hint={t('payrollOpenings.asOfHint')}
        />
        <DownloadButtons
          hint={t('payrollOpenings.templateHint')}
          fileName={t('payrollOpenings.fileName')}
          fetchFile={(query) => fetchTemplate({ ...query, asOf: form.getValues('asOf') })}
        />
      </Section>
    </ImportScreen>
  );
}
