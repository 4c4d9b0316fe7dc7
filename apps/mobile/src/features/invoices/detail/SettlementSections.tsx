import type { Invoice } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { SettlementRow } from './SettlementRow';

/** What reduces an invoice, or the invoices that a credit note or payment complement names. */
export function SettlementSections({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { type, status, settlements } = invoice;
  const appliedUuids = new Set(settlements.map(({ relatedUuid }) => relatedUuid));
  const unappliedUuids = invoice.relatedUuids.filter((uuid) => !appliedUuids.has(uuid));
  const isInForce = status !== 'draft' && status !== 'cancelled';

  return (
    <>
      {settlements.length > 0 && (
        <Section title={t(`invoices.detail.settlementTitles.${type}`)}>
          {settlements.map((settlement) => (
            <SettlementRow key={settlement.id} settlement={settlement} viewedType={type} />
          ))}
        </Section>
      )}
      {unappliedUuids.length > 0 && (
        <Section
          title={t(isInForce ? 'invoices.detail.unapplied' : 'invoices.relatedInvoices')}
          footnote={isInForce ? t('invoices.detail.unappliedHint') : undefined}
        >
          <AmountGroup>
            <AppText variant="secondary" selectable>
              {unappliedUuids.join('\n')}
            </AppText>
          </AmountGroup>
        </Section>
      )}
    </>
  );
}
