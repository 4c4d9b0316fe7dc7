import { findQuantity } from '@workforce/domain/payroll/items/quantity';
import type { PayItem } from '@workforce/domain/payroll/items/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { formatArithmetic } from './explanations/formulas';
import { useFactFormatter } from './explanations/useFactFormatter';

/** `6 h`, or `15 days × $400.00`. An average of several wages is left out: rounded, it misses the amount. */
export function ItemQuantity({ item }: { item: PayItem }): ReactNode {
  const { concept, facts, parts } = item;
  const { t } = useTranslation();
  const formatFact = useFactFormatter();
  const quantity = findQuantity(item);
  if (!quantity) return null;

  const hasOneWage = concept === 'wage' && !parts;
  const texts = [
    hasOneWage
      ? formatArithmetic(concept, facts, formatFact)
      : formatFact(quantity.unit, quantity.value),
    facts.absenceDates && t('payroll.lines.absences', { count: facts.absenceDates.length }),
  ];
  return <AppText variant="secondary">{texts.filter(Boolean).join(' · ')}</AppText>;
}
