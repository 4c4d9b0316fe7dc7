import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { usePrepareSupplement } from './queries';

/** On an approved or closed settlement, calculates and opens what is still owed after it. */
export function SupplementSection({ settlementId }: { settlementId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const prepareSupplement = usePrepareSupplement(settlementId);

  async function openSupplement(): Promise<void> {
    const { id } = await prepareSupplement.mutateAsync();
    // `navigate` would replace the settlement, whose screen has the same name.
    navigation.dispatch(StackActions.push('PayrollPeriod', { periodId: id }));
  }

  return (
    <Section footnote={t('payrollSettlements.supplement.hint')}>
      <Button
        label={t('payrollSettlements.supplement.prepare')}
        variant="text"
        icon="cash-plus"
        isDisabled={!canWrite}
        requiresConnection
        onPress={openSupplement}
      />
    </Section>
  );
}
