import type { PayGroup } from '@workforce/domain/payroll/payGroups/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { usePayGroupFormatter } from './usePayGroupFormatter';

export function PayGroupTerms({ group }: { group: PayGroup }): ReactNode {
  const { t } = useTranslation();
  const { formatFrequency, formatPaymentDelay, formatCutoff } = usePayGroupFormatter();
  return (
    <Section>
      <Row title={t('payGroups.frequency')} value={formatFrequency(group)} />
      {group.frequency && (
        <Row title={t('payGroups.payday')} value={formatPaymentDelay(group.paymentDelayDays)} />
      )}
      {group.frequency && (
        <Row title={t('payroll.periods.cutoff')} value={formatCutoff(group.cutoffLeadDays)} />
      )}
    </Section>
  );
}
