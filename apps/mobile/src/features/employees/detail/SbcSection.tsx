import type { SbcDerivation } from '@workforce/domain/employees/sbcSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { Notice } from '../../../ui/Notice';

/** The contribution base, and each step from the daily wage to it. */
export function SbcSection({ derivation }: { derivation: SbcDerivation | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  if (!derivation) return <Notice tone="neutral" message={t('employees.sbc.unavailable')} />;

  const { date, dailyWage, factor, integratedWage, lowerLimit, upperLimit, sbc } = derivation;
  return (
    <Section
      title={t('employees.sbc.title')}
      footnote={t('employees.sbc.limits', {
        lowerLimit: formatMoney(lowerLimit),
        upperLimit: formatMoney(upperLimit),
      })}
    >
      <Row
        title={t('employees.sbc.amount')}
        subtitle={t('employees.sbc.asOf', { date: formatDate(date) })}
        trailing={<MoneyText variant="title" amount={sbc} />}
      />
      <Row title={t('employees.fields.dailyWage')} value={formatMoney(dailyWage)} />
      <Row
        title={t('employees.sbc.factor')}
        subtitle={t('employees.sbc.factorFormula', { replace: derivation })}
        value={`×\u00a0${factor}`}
      />
      {integratedWage !== sbc && (
        <Row title={t('employees.sbc.beforeLimit')} value={formatMoney(integratedWage)} />
      )}
    </Section>
  );
}
