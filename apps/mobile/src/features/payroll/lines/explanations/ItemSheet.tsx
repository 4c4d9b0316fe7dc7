import type { PayItem } from '@workforce/domain/payroll/items/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../../ui/AmountLine';
import { AppText } from '../../../../ui/AppText';
import { Section } from '../../../../ui/layout/Section';
import { ExplanationSheet } from './ExplanationSheet';
import { FactLines } from './FactLines';

export function ItemSheet({ item, onClose }: { item: PayItem; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ExplanationSheet
      title={t(`payroll.concepts.${item.concept}`)}
      amount={item.amount}
      summary={t('payroll.lines.satKey', { key: item.satKey })}
      onClose={onClose}
    >
      <Section>
        <AmountGroup>
          <FactLines facts={item.facts} />
        </AmountGroup>
        {item.parts?.map((part, index) => (
          <AmountGroup key={index}>
            <AppText>{t(`payroll.lines.parts.${part.name}`)}</AppText>
            <FactLines facts={part.facts} />
          </AmountGroup>
        ))}
      </Section>
    </ExplanationSheet>
  );
}
