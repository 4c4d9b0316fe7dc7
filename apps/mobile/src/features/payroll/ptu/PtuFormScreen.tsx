import { getYear } from '@workforce/domain/payroll/aguinaldo/workedDays';
import { getPtuDeadline, suggestPaymentDate } from '@workforce/domain/payroll/yearlyRuns/deadlines';
import {
  newPtuRunSchema,
  ptuAmountKinds,
  type NewPtuRun,
} from '@workforce/domain/payroll/yearlyRuns/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { CreationProgress } from '../yearlyRuns/CreationProgress';
import { ExistingRuns } from '../yearlyRuns/ExistingRuns';
import { IsrMethodField } from '../yearlyRuns/IsrMethodField';
import { useCreatePtuRun } from '../yearlyRuns/queries';
import { YearSelector } from '../yearlyRuns/YearSelector';

export function PtuFormScreen({ navigation }: ScreenProps<'PtuForm'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const periodId = useNewRecordId();
  const createRun = useCreatePtuRun();
  const lastYear = getYear(today) - 1;
  const form = useZodForm(newPtuRunSchema, {
    year: lastYear,
    paymentDate: suggestPaymentDate(getPtuDeadline(lastYear), today),
    amountKind: 'fund',
    amount: '',
    unclaimedAmount: null,
    isrMethod: 'article174',
  });
  const [year, paymentDate, amountKind = 'fund'] = useWatch({
    control: form.control,
    name: ['year', 'paymentDate', 'amountKind'],
  });
  const deadline = getPtuDeadline(year);

  function selectYear(newYear: number): void {
    form.setValue('year', newYear);
    form.setValue('paymentDate', suggestPaymentDate(getPtuDeadline(newYear), today));
    form.clearErrors();
  }

  async function saveRun(fields: NewPtuRun): Promise<void> {
    await createRun.mutateAsync({ ...fields, id: periodId });
    if (navigation.isFocused()) navigation.replace('PayrollPeriod', { periodId });
  }

  return (
    <FormScreen
      title={t('ptu.title')}
      subtitle={t('ptu.fiscalYear', { year })}
      form={form}
      submitLabel={t('yearlyRuns.calculate')}
      summary={createRun.isPending && <CreationProgress periodId={periodId} />}
      isReadOnly={!useHasAccess({ payroll: 'write' })}
      onSubmit={saveRun}
    >
      <YearSelector lastYear={lastYear} value={year} onChange={selectYear} />
      <ExistingRuns kind="ptu" year={year} />
      <SegmentedControl
        label={t('ptu.amountKind')}
        options={ptuAmountKinds.map((value) => ({ value, label: t(`ptu.amountKinds.${value}`) }))}
        value={amountKind}
        onChange={(value) => form.setValue('amountKind', value)}
      />
      <Section>
        <TextField
          form={form}
          name="amount"
          kind="decimal"
          unit="MXN"
          label={t(`ptu.amountKinds.${amountKind}`)}
          hint={t(`ptu.amountHints.${amountKind}`)}
        />
        <TextField
          form={form}
          name="unclaimedAmount"
          kind="decimal"
          unit="MXN"
          isNullable
          label={t('ptu.unclaimedAmount')}
          hint={t('ptu.unclaimedHint')}
        />
        <DateField
          form={form}
          name="paymentDate"
          label={t('yearlyRuns.paymentDate')}
          hint={t('ptu.deadline', { date: formatDate(deadline) })}
          warning={
            paymentDate > deadline ? t('ptu.late', { date: formatDate(deadline) }) : undefined
          }
        />
        <Row
          title={t('ptu.participants')}
          subtitle={t('ptu.participantsHint')}
          onPress={() => navigation.navigate('PtuParticipants', { year })}
        />
      </Section>
      <IsrMethodField form={form} name="isrMethod" />
    </FormScreen>
  );
}
