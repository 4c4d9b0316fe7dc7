import { leavePeriodSchema } from '@workforce/domain/attendance/leaves/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../../i18n/useErrorTranslator';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { QueryView } from '../../../../ui/query/QueryView';
import { CountedDatesRow } from '../CountedDatesRow';
import { useLeavePreview } from '../queries';
import type { LeaveForm } from './leaveForm';

/** The days that the form's dates count and the balance after them, or why they cannot be saved. */
export function LeavePreviewSection({ form }: { form: LeaveForm }): ReactNode {
  const { t } = useTranslation();
  const { translateCode, translateError } = useErrorTranslator();
  const period = leavePeriodSchema.safeParse(useWatch({ control: form.control })).data;
  const query = useLeavePreview(period);
  if (!period || query.isPaused) return null;
  if (query.error) return <Notice tone="warning" message={translateError(query.error)} />;

  return (
    <QueryView query={query}>
      {({ countedDates, isEstimated, balance }) => (
        <>
          <Section footnote={isEstimated ? t('leaves.form.estimated') : undefined}>
            <CountedDatesRow type={period.type} countedDates={countedDates} />
            {balance && !balance.shortfall && (
              <Row
                title={t('leaves.balanceAfter')}
                value={t('leaves.dayCount', { count: balance.remainingDays })}
              />
            )}
          </Section>
          {balance?.shortfall && (
            <Notice
              tone="warning"
              message={translateCode({ code: 'VACATION_SHORTFALL', parameters: balance.shortfall })}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
