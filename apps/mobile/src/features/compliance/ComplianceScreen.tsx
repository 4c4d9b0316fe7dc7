import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateQueries } from '../../api/queryClient';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { Section } from '../../ui/layout/Section';
import { getVisibleData, QueryView } from '../../ui/query/QueryView';
import { UpcomingObligationsSection } from './calendar/UpcomingObligationsSection';
import { MissingComplementsRow } from './complements/MissingComplementsRow';
import { ExportsSection } from './exports/ExportsSection';
import { ListedSuppliersRow } from './listedTaxpayers/ListedSuppliersRow';
import { useComplianceSummary } from './queries';
import { ReturnsSection } from './ReturnsSection';

export function ComplianceScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const summaryQuery = useComplianceSummary();

  return (
    <Screen title={t('common.sections.Compliance')}>
      <ScrollContent onRefresh={() => invalidateQueries(queryClient)}>
        <UpcomingObligationsSection />
        <Section title={t('compliance.toReview')}>
          <MissingComplementsRow counts={getVisibleData(summaryQuery)?.missingComplements} />
          <ListedSuppliersRow />
        </Section>
        <QueryView query={summaryQuery}>{(summary) => <ReturnsSection {...summary} />}</QueryView>
        <ExportsSection />
      </ScrollContent>
    </Screen>
  );
}
