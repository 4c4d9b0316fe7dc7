import { amountBases, type AmountBasis } from '@workforce/domain/cfo/listSchemas';
import type { CfoDashboard, DashboardScope } from '@workforce/domain/cfo/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../../ui/query/QueryView';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/theme';
import { useInvoicedRankings } from '../queries';
import { MissingRateNotice } from './MissingRateNotice';
import { RankingSection } from './RankingSection';

function InvoicedRankings({ scope }: { scope: DashboardScope }): ReactNode {
  const query = useInvoicedRankings(scope);
  const customerFilter = { ...scope, basis: 'invoiced', direction: 'issued' } as const;
  const supplierFilter = { ...scope, basis: 'invoiced', direction: 'received' } as const;
  return (
    <View style={[styles.rankings, query.isLoading && styles.loading]}>
      <QueryView query={query}>
        {({ customers, suppliers }) => (
          <>
            <RankingSection filter={customerFilter} ranking={customers} />
            <MissingRateNotice filter={customerFilter} count={customers.missingRateCount} />
            <RankingSection filter={supplierFilter} ranking={suppliers} />
            <MissingRateNotice filter={supplierFilter} count={suppliers.missingRateCount} />
          </>
        )}
      </QueryView>
    </View>
  );
}

interface RankingsProps {
  scope: DashboardScope;
  dashboard: CfoDashboard;
}

/** The top customers and suppliers. */
export function Rankings({ scope, dashboard }: RankingsProps): ReactNode {
  const { t } = useTranslation();
  const [basis, setBasis] = useState<AmountBasis>('open');
  const options = amountBases.map((value) => ({ value, label: t(`cfo.rankings.bases.${value}`) }));
  const { receivables, payables } = dashboard;
  return (
    <>
      <SegmentedControl options={options} value={basis} onChange={setBasis} />
      {basis === 'open' ? (
        <>
          <RankingSection filter={{ ...scope, basis, direction: 'issued' }} ranking={receivables} />
          <RankingSection filter={{ ...scope, basis, direction: 'received' }} ranking={payables} />
        </>
      ) : (
        <InvoicedRankings scope={scope} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rankings: { gap: spacing.lg },
  // About the height of both rankings, so that the screen keeps its scroll position.
  loading: { minHeight: 640 },
});
