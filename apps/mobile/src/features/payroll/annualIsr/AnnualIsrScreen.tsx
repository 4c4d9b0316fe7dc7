import {
  annualIsrResults,
  type AnnualIsrResult,
} from '@workforce/domain/payroll/annualIsr/schemas';
import { getLatestTaxYear } from '@workforce/domain/payroll/annualIsr/yearFigures';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChipRow } from '../../../ui/FilterChipRow';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { OptionFilter } from '../../../ui/OptionFilter';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { SearchField } from '../../../ui/SearchField';
import { useToday } from '../../companies/useToday';
import { YearSelector } from '../yearlyRuns/YearSelector';
import { AnnualIsrActions } from './AnnualIsrActions';
import { AnnualIsrRow } from './AnnualIsrRow';
import { AnnualIsrTotals } from './AnnualIsrTotals';
import { useAnnualIsrList, useAnnualIsrSummary } from './queries';

export function AnnualIsrScreen(): ReactNode {
  const { t } = useTranslation();
  const lastYear = getLatestTaxYear(useToday());
  const [year, setYear] = useState(lastYear);
  const [search, setSearch] = useState('');
  const [result, setResult] = useState<AnnualIsrResult>();
  const summaryQuery = useAnnualIsrSummary(year);
  const summary = getVisibleData(summaryQuery);
  const isFiltered = search !== '' || result !== undefined;

  return (
    <Screen
      title={t('annualIsr.title')}
      footer={summary && <AnnualIsrActions year={year} summary={summary} />}
    >
      <Toolbar>
        <SearchField placeholder={t('annualIsr.search')} onSearch={setSearch} />
        {result && (
          <FilterChipRow>
            <OptionFilter
              label={t('annualIsr.filter')}
              anyLabel={t('annualIsr.everyone')}
              options={annualIsrResults.map((value) => ({
                value,
                label: t(`annualIsr.results.${value}`),
              }))}
              value={result}
              onChange={setResult}
            />
          </FilterChipRow>
        )}
      </Toolbar>
      <PagedList
        query={useAnnualIsrList(year, { search, result })}
        renderRow={(row) => <AnnualIsrRow year={year} row={row} />}
        header={
          !isFiltered && (
            <>
              <YearSelector lastYear={lastYear} value={year} onChange={setYear} />
              <QueryView query={summaryQuery}>
                {(totals) => <AnnualIsrTotals summary={totals} onSelect={setResult} />}
              </QueryView>
            </>
          )
        }
        emptyState={
          isFiltered ? (
            <NoResults />
          ) : (
            <EmptyState icon="account-group-outline" title={t('annualIsr.emptyTitle', { year })} />
          )
        }
      />
    </Screen>
  );
}
