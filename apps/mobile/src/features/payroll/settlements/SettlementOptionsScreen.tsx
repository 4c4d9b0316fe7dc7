import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useHasAccess } from '../../companies/companyContext';
import { OptionsSection } from './OptionsSection';
import { useUpdateSettlementOptions } from './queries';
import { useSettlementForm } from './useSettlementForm';

export function SettlementOptionsScreen({ route }: ScreenProps<'SettlementOptions'>): ReactNode {
  const { periodId, options } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const updateOptions = useUpdateSettlementOptions(periodId);
  const form = useSettlementForm(options);

  return (
    <FormScreen
      title={t('payrollSettlements.terms')}
      submitLabel={t('payrollSettlements.saveTerms')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={({ reason, includesServiceIndemnity, separationPayment }) =>
        updateOptions.mutateAsync({ reason, includesServiceIndemnity, separationPayment })
      }
    >
      <OptionsSection form={form} />
    </FormScreen>
  );
}
