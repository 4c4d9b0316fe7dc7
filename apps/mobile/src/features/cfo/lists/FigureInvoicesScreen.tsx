import type { FigureFilter } from '@workforce/domain/cfo/listSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Section } from '../../../ui/layout/Section';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { Notice } from '../../../ui/Notice';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData } from '../../../ui/query/QueryView';
import { SearchField } from '../../../ui/SearchField';
import { FigureInvoiceRow } from './FigureInvoiceRow';
import { FigureScreen } from './FigureScreen';
import { useFigureInvoices, useInvoiceTotal } from './queries';
import { TotalRow } from './TotalRow';

function InvoiceTotalSection({ filter }: { filter: FigureFilter }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const invoiceTotal = getVisibleData(useInvoiceTotal(filter));
  if (!invoiceTotal) return null;

  const { basis, direction, category, asOf } = filter;
  return (
    <Section>
      <TotalRow
        isMainFigure
        title={t(
          category === 'unappliedCredit'
            ? 'cfo.categories.unappliedCredit'
            : `cfo.totals.${basis}.${direction}`,
        )}
        mxnAmount={invoiceTotal.total}
        details={[
          t('cfo.documentCount', { count: invoiceTotal.invoiceCount }),
          asOf && t('cfo.asOf.date', { date: formatDate(asOf) }),
        ]}
      />
    </Section>
  );
}

export function FigureInvoicesScreen({ route }: ScreenProps<'FigureInvoices'>): ReactNode {
  const { title, usdViewRate } = route.params;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const filter = { ...route.params.filter, search };

  return (
    <FigureScreen title={title} scope={filter} usdViewRate={usdViewRate}>
      <Toolbar>
        <SearchField placeholder={t('cfo.searchInvoices')} onSearch={setSearch} />
      </Toolbar>
      <PagedList
        query={useFigureInvoices(filter)}
        header={
          filter.category === 'missingRate' ? (
            <Notice tone="warning" message={t('cfo.missingRateHint')} />
          ) : (
            <InvoiceTotalSection filter={filter} />
          )
        }
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <EmptyState icon="file-document-outline" title={t('cfo.noInvoices')} />
          )
        }
        renderRow={({ record }) => <FigureInvoiceRow filter={filter} invoice={record} />}
      />
    </FigureScreen>
  );
}
