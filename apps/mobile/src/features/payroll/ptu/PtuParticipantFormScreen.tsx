import { ptuRoles, ptuSettingsSchema } from '@workforce/domain/payroll/ptu/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useSavePtuSettings } from './queries';

export function PtuParticipantFormScreen({ route }: ScreenProps<'PtuParticipantForm'>): ReactNode {
  const { year, participant } = route.params;
  const { ptuRole, enteredAverage, calculatedAverage } = participant;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const saveSettings = useSavePtuSettings(year, participant.id);
  const form = useZodForm(ptuSettingsSchema, { ptuRole, enteredAverage });

  return (
    <FormScreen
      title={participant.name}
      subtitle={t('ptu.fiscalYear', { year })}
      form={form}
      isReadOnly={!useHasAccess({ payroll: 'write' })}
      onSubmit={saveSettings.mutateAsync}
    >
      <ChoiceField
        form={form}
        name="ptuRole"
        label={t('ptu.role')}
        hint={t('ptu.roleHint')}
        options={ptuRoles.map((value) => ({
          value,
          label: t(`ptu.roles.${value}`),
          description: t(`ptu.roleHints.${value}`),
        }))}
      />
      <Section>
        <TextField
          form={form}
          name="enteredAverage"
          kind="decimal"
          unit="MXN"
          isNullable
          label={t('ptu.enteredAverage')}
          hint={
            calculatedAverage === null
              ? t('ptu.averageHint')
              : t('ptu.calculatedAverageHint', { amount: formatMoney(calculatedAverage) })
          }
        />
      </Section>
      <Section>
        <Row title={t('ptu.workedDays')} value={String(participant.workedDays)} />
        <Row title={t('ptu.yearWages')} value={formatMoney(participant.yearWages)} />
        <Row title={t('ptu.dailyWage')} value={formatMoney(participant.dailyWage)} />
      </Section>
    </FormScreen>
  );
}
