import { payFrequencies } from '@workforce/domain/payroll/frequency';
import {
  MAX_CUTOFF_LEAD_DAYS,
  MAX_PAYMENT_DELAY_DAYS,
  MIN_PAYMENT_DELAY_DAYS,
  payGroupFieldsSchema,
  type PayGroupFields,
} from '@workforce/domain/payroll/payGroups/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { DayCountField } from './DayCountField';
import { useCreatePayGroup, useUpdatePayGroup } from './queries';
import { usePayGroupFormatter } from './usePayGroupFormatter';

export function PayGroupFormScreen({ route, navigation }: ScreenProps<'PayGroupForm'>): ReactNode {
  const { group } = route.params;
  const { t } = useTranslation();
  const { formatName, formatPaymentDelay, formatCutoff } = usePayGroupFormatter();
  const payGroupId = useNewRecordId();
  const createPayGroup = useCreatePayGroup();
  const updatePayGroup = useUpdatePayGroup();
  const form = useZodForm(
    payGroupFieldsSchema,
    group
      ? { ...group, name: formatName(group), frequency: group.frequency ?? undefined }
      : { name: '', frequency: 'weekly', paymentDelayDays: 0, cutoffLeadDays: 0 },
  );

  async function savePayGroup(fields: PayGroupFields): Promise<void> {
    if (group) {
      await updatePayGroup.mutateAsync({ id: group.id, ...getChangedFields(group, fields) });
      return;
    }
    await createPayGroup.mutateAsync({ id: payGroupId, ...fields });
    if (navigation.isFocused()) navigation.replace('PayGroup', { payGroupId });
  }

  return (
    <FormScreen
      title={group ? formatName(group) : t('payGroups.new')}
      form={form}
      onSubmit={savePayGroup}
    >
      <Section footnote={t('payGroups.frequencyHint')}>
        <TextField form={form} name="name" label={t('payGroups.name')} />
        <SelectField
          form={form}
          name="frequency"
          label={t('payGroups.frequency')}
          options={payFrequencies.map((value) => ({
            value,
            label: t(`payroll.periods.frequencies.${value}`),
            description: t(`payGroups.frequencyDescriptions.${value}`),
          }))}
        />
      </Section>
      <Section footnote={t('payGroups.termsHint')}>
        <DayCountField
          form={form}
          name="paymentDelayDays"
          label={t('payGroups.payday')}
          minimum={MIN_PAYMENT_DELAY_DAYS}
          maximum={MAX_PAYMENT_DELAY_DAYS}
          formatDayCount={formatPaymentDelay}
        />
        <DayCountField
          form={form}
          name="cutoffLeadDays"
          label={t('payroll.periods.cutoff')}
          minimum={0}
          maximum={MAX_CUTOFF_LEAD_DAYS}
          formatDayCount={formatCutoff}
        />
      </Section>
    </FormScreen>
  );
}
