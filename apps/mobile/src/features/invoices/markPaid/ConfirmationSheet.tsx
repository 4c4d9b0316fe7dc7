import type { MarkPaidResult } from '@workforce/domain/invoices/markPaidSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import { MoneyText } from '../../../ui/MoneyText';
import { Notice } from '../../../ui/Notice';

interface ConfirmationSheetProps {
  title: string;
  /** What becomes paid, such as a name or a count. */
  subject: string;
  totals: MarkPaidResult['totals'];
  reservedCount?: number;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  /** The rows that choose the date. */
  children: ReactNode;
}

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactNode {
  const { title, subject, totals, reservedCount = 0, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <Section footnote={t('invoices.markPaid.finalHint')}>
          <AmountGroup>
            <AppText variant="secondary">{subject}</AppText>
            {totals.map((total) => (
              <MoneyText
                key={total.currency}
                variant={totals.length === 1 ? 'figure' : 'title'}
                {...total}
              />
            ))}
          </AmountGroup>
        </Section>
        {reservedCount > 0 && (
          <Notice
            tone="warning"
            message={t('invoices.markPaid.reserved', { count: reservedCount })}
          />
        )}
        <Section footnote={t('invoices.markPaid.vatHint')}>{children}</Section>
        <Button
          label={t('invoices.markPaid.confirm')}
          isDisabled={totals.length === 0}
          requiresConnection
          onPress={onConfirm}
        />
      </ScrollContent>
    </Sheet>
  );
}
