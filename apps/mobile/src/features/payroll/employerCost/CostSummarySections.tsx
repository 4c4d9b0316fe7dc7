import { lacksRates } from '@workforce/domain/payroll/employerCost/allocation';
import type { CostSummary } from '@workforce/domain/payroll/employerCost/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import { useRegistrations } from '../registrations/queries';
import { CostRow } from './CostRow';
import { BranchSection, TotalCostSection } from './CostSections';

export function CostSummarySections({ summary }: { summary: CostSummary }): ReactNode {
  const { projects, registrations } = summary;
  const { t } = useTranslation();
  const namesByNumber = new Map(useRegistrations().data?.map(({ number, name }) => [number, name]));
  if (projects.length === 0) return <EmptyState icon="domain" message={t('employerCost.empty')} />;

  return (
    <>
      <TotalCostSection totals={summary} />
      {registrations.filter(lacksRates).map(({ number }) => (
        <Notice key={number} tone="warning" message={t('employerCost.ratesMissing', { number })} />
      ))}
      <Section title={t('employerCost.byProject')} footnote={t('employerCost.allocation')}>
        {projects.map((project) => (
          <CostRow
            key={project.id}
            name={project.name ?? t('employerCost.totals.noProject')}
            totals={project}
          />
        ))}
      </Section>
      {registrations.length > 1 && (
        <Section title={t('employerCost.byRegistration')}>
          {registrations.map((registration) => (
            <CostRow
              key={registration.number}
              name={namesByNumber.get(registration.number) ?? registration.number}
              totals={registration}
            />
          ))}
        </Section>
      )}
      <BranchSection totals={summary} />
    </>
  );
}
