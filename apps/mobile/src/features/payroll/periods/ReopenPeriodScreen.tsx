import { reopeningSchema, type Reopening } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useReopenPeriod } from './queries';
import { usePeriodTitle } from './usePeriodTitle';

export function ReopenPeriodScreen({
  route,
  navigation,
}: ScreenProps<'PayrollPeriodReopen'>): ReactNode {
  const { period } = route.params;
  const { t } = useTranslation();
  const formatTitle = usePeriodTitle();
  const reopenPeriod = useReopenPeriod(period.id);
  const form = useZodForm(reopeningSchema, { reason: '' });

  async function submitReopening(reopening: Reopening): Promise<void> {
    await reopenPeriod.mutateAsync(reopening);
    if (navigation.isFocused()) navigation.popTo('PayrollPeriod', { periodId: period.id });
  }

  return (
    <FormScreen
      title={t('payroll.periods.reopen')}
      subtitle={formatTitle(period)}
      form={form}
      submitLabel={t('payroll.periods.submitReopening')}
      onSubmit={submitReopening}
    >
      <Notice tone="warning" message={t('payroll.periods.reopenWarning')} />
      <Section footnote={t('payroll.periods.reopenReasonHint')}>
        <TextField
          form={form}
          name="reason"
          kind="note"
          label={t('payroll.periods.reopenReason')}
        />
      </Section>
    </FormScreen>
  );
}
