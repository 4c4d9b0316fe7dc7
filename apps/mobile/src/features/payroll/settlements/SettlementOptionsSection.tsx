import { useNavigation } from '@react-navigation/native';
import { isFinalStatus, type PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { useSettlementOptions } from './queries';

/** The legal ground of a settlement, which opens its options until it is approved. */
export function SettlementOptionsSection({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSettlementOptions(period.id);
  return (
    <Section>
      <QueryView query={query}>
        {(options) => (
          <Row
            icon="scale-balance"
            title={t('payrollSettlements.terms')}
            subtitle={t(`payrollSettlements.reasons.${options.reason}`)}
            onPress={
              isFinalStatus(period.status)
                ? undefined
                : () => navigation.navigate('SettlementOptions', { periodId: period.id, options })
            }
          />
        )}
      </QueryView>
    </Section>
  );
}
