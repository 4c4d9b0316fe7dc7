import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { FigureInvoiceRow } from '../lists/FigureInvoiceRow';
import { FigureScreen } from '../lists/FigureScreen';
import { useForecastInvoices } from './queries';

export function ForecastInvoicesScreen({ route }: ScreenProps<'ForecastInvoices'>): ReactNode {
  const { title, filter, usdViewRate } = route.params;
  const { t } = useTranslation();
  const figureFilter = { ...filter, basis: 'open', category: 'counted' } as const;
  return (
    <FigureScreen title={title} scope={filter} usdViewRate={usdViewRate}>
      <PagedList
        query={useForecastInvoices(filter)}
        renderRow={({ invoice }) => <FigureInvoiceRow filter={figureFilter} invoice={invoice} />}
        emptyState={<EmptyState icon="file-document-outline" title={t('cfo.noInvoices')} />}
      />
    </FigureScreen>
  );
}
