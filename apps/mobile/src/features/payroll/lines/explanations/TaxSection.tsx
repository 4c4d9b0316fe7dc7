import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../../ui/AmountLine';
import { AppText } from '../../../../ui/AppText';
import { Section } from '../../../../ui/layout/Section';

interface TaxSectionProps {
  taxable: string;
  exempt: string;
  /** The rule that splits the amount. */
  note: string;
  /** Further figures of that rule. */
  children?: ReactNode;
}

export function TaxSection({ taxable, exempt, note, children }: TaxSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t('payroll.explanations.incomeTax')}
      footnote={note.includes('UMA') ? t('payroll.explanations.uma') : undefined}
    >
      <AmountGroup>
        <AmountLine label={t('payroll.explanations.taxable')} amount={taxable} />
        <AmountLine label={t('payroll.explanations.exempt')} amount={exempt} />
        {children}
        <AppText variant="secondary">{note}</AppText>
      </AmountGroup>
    </Section>
  );
}
