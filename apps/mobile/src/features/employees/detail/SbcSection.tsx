import type { SbcDerivation } from '@workforce/domain/employees/sbcSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { Notice } from '../../../ui/Notice';

function VariableWageRow({ derivation }: { derivation: SbcDerivation }): ReactNode {
  const { variableWage, variableBase, isVariableWageEntered } = derivation;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  function describeSource(): string {
    if (isVariableWageEntered) return t('employees.sbc.variableEntered');
    if (Number(variableWage) === 0) return t('employees.sbc.variableNone');
    if (!variableBase) return t('employees.sbc.variableAverage');
    const { variablePay, wageDays } = variableBase;
    return t('employees.sbc.variableFormula', { amount: formatMoney(variablePay), wageDays });
  }

  return (
    <Row
      title={t('employees.sbc.variableWage')}
      subtitle={describeSource()}
      value={`+\u00a0${formatMoney(variableWage)}`}
    />
  );
}

/** The contribution base, and each step from the daily wage to it. */
export function SbcSection({ derivation }: { derivation: SbcDerivation | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  if (!derivation) return <Notice tone="neutral" message={t('employees.sbc.unavailable')} />;

  const { date, dailyWage, factor, dailyAllowance, fixedWage, integratedWage, sbc } = derivation;
  return (
    <Section
      title={t('employees.sbc.title')}
      footnote={t('employees.sbc.limits', {
        lowerLimit: formatMoney(derivation.lowerLimit),
        upperLimit: formatMoney(derivation.upperLimit),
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
      {Number(dailyAllowance) > 0 && (
        <Row
          title={t('payroll.concepts.dailyAllowance')}
          value={`+\u00a0${formatMoney(dailyAllowance)}`}
        />
      )}
      <Row title={t('employees.sbc.fixedWage')} value={`=\u00a0${formatMoney(fixedWage)}`} />
      <VariableWageRow derivation={derivation} />
      {integratedWage !== sbc && (
        <Row title={t('employees.sbc.beforeLimit')} value={formatMoney(integratedWage)} />
      )}
    </Section>
  );
}
