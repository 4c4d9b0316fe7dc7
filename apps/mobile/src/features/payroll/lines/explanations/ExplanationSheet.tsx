import type { ReactNode } from 'react';
import { AmountGroup } from '../../../../ui/AmountLine';
import { AppText } from '../../../../ui/AppText';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { Sheet } from '../../../../ui/layout/Sheet';
import { MoneyText } from '../../../../ui/MoneyText';

interface ExplanationSheetProps {
  title: string;
  amount: string;
  /** The rule in plain words. */
  summary: string;
  /** The articles behind the rule. */
  legalBasis?: string;
  onClose: () => void;
  children: ReactNode;
}

/** How an amount was reached. `children` are the sections with its figures. */
export function ExplanationSheet(props: ExplanationSheetProps): ReactNode {
  const { title, amount, summary, legalBasis, onClose, children } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <Section>
          <AmountGroup>
            <MoneyText variant="figure" amount={amount} />
            <AppText>{summary}</AppText>
            {legalBasis && <AppText variant="caption">{legalBasis}</AppText>}
          </AmountGroup>
        </Section>
        {children}
      </ScrollContent>
    </Sheet>
  );
}
