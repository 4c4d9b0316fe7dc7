import { useNavigation } from '@react-navigation/native';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import { getYear } from '@workforce/domain/payroll/aguinaldo/workedDays';
import { isFinalStatus, type PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useYearlyRun } from './queries';

/** The options of an aguinaldo or PTU, and what PTU left of its fund. Nothing for other kinds. */
export function YearlyRunSummary({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: run } = useYearlyRun(period);
  if (!run) return null;

  const { fund, isrMethod, subtractsUnworkedDays } = run;
  const methodName = t(`yearlyRuns.isrMethods.${isrMethod}`);
  if (fund === null) {
    const daysText = t(subtractsUnworkedDays ? 'aguinaldo.subtracted' : 'aguinaldo.notSubtracted');
    return (
      <Section>
        <Row title={t('yearlyRuns.isrBy', { methodName })} subtitle={daysText} />
      </Section>
    );
  }

  const periodId = isFinalStatus(period.status) ? undefined : period.id;
  return (
    <Section footnote={t('yearlyRuns.isrBy', { methodName })}>
      <AmountGroup>
        <AmountLine variant="secondary" label={t('ptu.fund')} amount={fund} />
        <AmountLine
          variant="secondary"
          label={t('ptu.undistributed')}
          amount={serializeMoney(Decimal.max(Decimal.sub(fund, period.grossTotal), 0))}
        />
      </AmountGroup>
      {periodId && (
        <Row
          icon="account-group-outline"
          title={t('ptu.participants')}
          onPress={() =>
            navigation.navigate('PtuParticipants', { year: getYear(period.start), periodId })
          }
        />
      )}
    </Section>
  );
}
