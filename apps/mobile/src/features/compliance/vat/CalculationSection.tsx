import { useNavigation } from '@react-navigation/native';
import { addMonths } from '@workforce/domain/compliance/months';
import type { VatReturn } from '@workforce/domain/compliance/vat/schemas';
import { negateAmount } from '@workforce/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Section } from '../../../ui/layout/Section';
import { AmountRow } from '../AmountRow';
import { FigureRow } from './FigureRow';

/** Its signed amounts add up to the month's result. */
export function CalculationSection({ vatReturn }: { vatReturn: VatReturn }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { month, figures, previousDeferredCredit, carriedCredit, statedCredit } = vatReturn;
  const priorCredit = statedCredit ?? carriedCredit;
  const creditNotes = [
    statedCredit !== null && t('compliance.vat.isStated'),
    vatReturn.appliedCredit !== priorCredit &&
      t('compliance.vat.appliedCredit', { amount: formatMoney(vatReturn.appliedCredit) }),
  ];

  return (
    <Section title={t('compliance.vat.calculation')} footnote={t('compliance.vat.cashBasis')}>
      <FigureRow month={month} figure="standardCollected" amount={figures.standardCollected} />
      {figures.borderCollected !== '0.00' && (
        <FigureRow month={month} figure="borderCollected" amount={figures.borderCollected} />
      )}
      {figures.withheldByCustomers !== '0.00' && (
        <FigureRow
          month={month}
          figure="withheldByCustomers"
          amount={negateAmount(figures.withheldByCustomers)}
        />
      )}
      <FigureRow
        month={month}
        figure="currentCredit"
        amount={negateAmount(figures.currentCredit)}
      />
      {previousDeferredCredit !== '0.00' && (
        <FigureRow
          title={t('compliance.vat.previousDeferredCredit')}
          month={addMonths(month, -1)}
          figure="deferredCredit"
          amount={negateAmount(previousDeferredCredit)}
        />
      )}
      <AmountRow
        title={t('compliance.vat.priorCredit')}
        subtitle={creditNotes.filter(Boolean).join('\n') || undefined}
        amount={negateAmount(priorCredit)}
        onPress={() => navigation.navigate('VatCreditForm', { month, carriedCredit, statedCredit })}
      />
    </Section>
  );
}
