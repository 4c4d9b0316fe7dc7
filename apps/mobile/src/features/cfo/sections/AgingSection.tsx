import { agingBuckets, type AgingBucket } from '@workforce/domain/cfo/aging';
import type { DashboardScope, DirectionFigures } from '@workforce/domain/cfo/schemas';
import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import type { Tone } from '../../../ui/theme';
import { AmountRow } from '../AmountRow';
import { useDisplayCurrency } from '../displayCurrency';
import { MissingRateNotice } from './MissingRateNotice';
import { ShareBar } from './ShareBar';
import { useOpenFigure } from './useOpenFigure';

const bucketTones: Record<AgingBucket, Tone> = {
  notDue: 'info',
  days0To30: 'warning',
  days31To60: 'warning',
  days61To90: 'critical',
  over90Days: 'critical',
};

const excludedCategories = ['unappliedCredit', 'intercompany'] as const;

interface AgingSectionProps {
  scope: DashboardScope;
  direction: InvoiceDirection;
  figures: DirectionFigures;
}

/** The receivables or the payables: their total, their aging, and what the total leaves out. */
export function AgingSection({ scope, direction, figures }: AgingSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useDisplayCurrency();
  const filter = { ...scope, direction, basis: 'open' as const };
  const openInvoices = useOpenFigure(filter);
  const { total, aging } = figures;
  const title = t(`cfo.totals.open.${direction}`);
  const exclusions = excludedCategories.filter((category) => figures[category].invoiceCount > 0);

  return (
    <>
      <Section footnote={scope.companyId ? undefined : t('cfo.withoutIntercompany')}>
        <AmountRow
          isMainFigure
          title={title}
          formattedAmount={formatAmount(total)}
          onPress={() => openInvoices(title)}
        >
          <AppText variant="caption">
            {t('cfo.invoiceCount', { count: figures.invoiceCount })}
          </AppText>
        </AmountRow>
        <View>
          {agingBuckets.map((agingBucket) => (
            <AmountRow
              key={agingBucket}
              title={t(`cfo.aging.${agingBucket}`)}
              formattedAmount={formatAmount(aging[agingBucket])}
              onPress={() => openInvoices(t(`cfo.aging.${agingBucket}`), { agingBucket })}
            >
              <ShareBar amount={aging[agingBucket]} total={total} tone={bucketTones[agingBucket]} />
            </AmountRow>
          ))}
        </View>
        {exclusions.map((category) => (
          <AmountRow
            key={category}
            title={t(`cfo.categories.${category}`)}
            formattedAmount={formatAmount(figures[category].total)}
            amountTone="neutral"
            onPress={() => openInvoices(t(`cfo.categories.${category}`), { category })}
          >
            <AppText variant="caption">{t('cfo.notInTotal')}</AppText>
          </AmountRow>
        ))}
      </Section>
      <MissingRateNotice count={figures.missingRateCount} filter={filter} />
    </>
  );
}
