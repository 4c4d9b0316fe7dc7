import {
  MAX_ADJUSTED_DAYS,
  newVacationAdjustmentSchema,
} from '@workforce/domain/attendance/leaves/balanceSchemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useNewRecordId } from '../../../../device/hooks';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { ChoiceField } from '../../../../ui/form/ChoiceField';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { useAdjustVacation, useVacationBalance } from './queries';

const directions = ['add', 'remove'] as const;

/** A phone's number pad has no minus sign, so the sign is a choice. */
const formSchema = newVacationAdjustmentSchema.extend({
  direction: z.enum(directions),
  dayCount: z.int().min(1).max(MAX_ADJUSTED_DAYS),
});

export function VacationAdjustmentFormScreen({
  route,
}: ScreenProps<'VacationAdjustmentForm'>): ReactNode {
  const { employee } = route.params;
  const { t } = useTranslation();
  const balance = useVacationBalance(employee.id).data;
  const adjustVacation = useAdjustVacation(employee.id);
  const form = useZodForm(formSchema, { id: useNewRecordId(), direction: 'add', reason: '' });
  const [direction, dayCount] = useWatch({
    control: form.control,
    name: ['direction', 'dayCount'],
  });
  const signedDayCount = (direction === 'add' ? 1 : -1) * (Number(dayCount) || 0);

  return (
    <FormScreen
      title={t('leaves.adjustments.add')}
      subtitle={employee.name}
      form={form}
      onSubmit={({ id, reason }) =>
        adjustVacation.mutateAsync({ id, reason, dayCount: signedDayCount })
      }
    >
      <ChoiceField
        form={form}
        name="direction"
        label={t('leaves.adjustments.direction')}
        options={directions.map((value) => ({
          value,
          label: t(`leaves.adjustments.directions.${value}`),
          description: t(`leaves.adjustments.examples.${value}`),
        }))}
      />
      <Section footnote={t('leaves.adjustments.hint')}>
        <TextField form={form} name="dayCount" kind="integer" label={t('leaves.days')} />
        <TextField form={form} name="reason" kind="note" label={t('leaves.reason')} />
        {balance && !adjustVacation.isSuccess && (
          <Row
            title={t('leaves.balanceAfter')}
            value={t('leaves.dayCount', { count: balance.availableDays + signedDayCount })}
          />
        )}
      </Section>
    </FormScreen>
  );
}
