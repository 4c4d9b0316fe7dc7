import type { Forecast, ForecastWeek } from '@workforce/domain/cfo/forecast/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData } from '../../../ui/query/QueryView';
import { AmountRow } from '../AmountRow';
import { useDisplayCurrency } from '../displayCurrency';
import { FigureScreen } from '../lists/FigureScreen';
import { AssumptionsRow } from './AssumptionsRow';
import { CompanyItemRow } from './CompanyItemRow';
import { ForecastChart } from './ForecastChart';
import { ForecastSummary } from './ForecastSummary';
import { InvoiceItemRow } from './InvoiceItemRow';
import { useForecast, useForecastRows, type ForecastRow } from './queries';
import { useOpenForecastInvoices } from './useOpenForecastInvoices';

function ClosingBalanceRow({ week }: { week: ForecastWeek }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { formatAmount } = useDisplayCurrency();
  return (
    <AmountRow
      title={t('forecast.closingBalance', { date: formatDay(week.end) })}
      formattedAmount={formatAmount(week.closingBalance)}
      amountTone={week.closingBalance.startsWith('-') ? 'critical' : 'info'}
    />
  );
}

interface ForecastHeaderProps {
  forecast: Forecast;
  companyId: string | undefined;
}

function ForecastHeader({ forecast, companyId }: ForecastHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useDisplayCurrency();
  const openInvoices = useOpenForecastInvoices(companyId);
  return (
    <>
      <Section>
        <ForecastSummary forecast={forecast} formatAmount={formatAmount} />
        <ForecastChart forecast={forecast} />
      </Section>
      <Section footnote={t('forecast.overdueRule')}>
        <AmountRow
          title={t('forecast.openingBalance')}
          formattedAmount={formatAmount(forecast.openingBalance)}
        />
        <AmountRow
          title={t('forecast.items.overdueReceivables')}
          formattedAmount={formatAmount(forecast.overdueReceivables)}
          amountTone="neutral"
          onPress={() => openInvoices('overdueReceivables', forecast)}
        >
          <AppText variant="secondary">{t('forecast.notCounted')}</AppText>
        </AmountRow>
        <AssumptionsRow forecast={forecast} />
      </Section>
    </>
  );
}

export function ForecastScreen({ route }: ScreenProps<'Forecast'>): ReactNode {
  const { companyId, usdViewRate } = route.params;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const forecast = getVisibleData(useForecast(companyId));

  function renderRow({ week, item }: ForecastRow): ReactNode {
    if (!item) return <ClosingBalanceRow week={week} />;
    if ('companyId' in item) return <CompanyItemRow item={item} showsCompany={!companyId} />;
    return <InvoiceItemRow item={item} week={week} companyId={companyId} />;
  }

  return (
    <FigureScreen title={t('forecast.question')} scope={{ companyId }} usdViewRate={usdViewRate}>
      <PagedList
        query={useForecastRows(companyId)}
        header={forecast && <ForecastHeader forecast={forecast} companyId={companyId} />}
        getGroup={({ week }) => ({ key: week.start, title: formatDateRange(week.start, week.end) })}
        renderRow={renderRow}
        emptyState={null}
      />
    </FigureScreen>
  );
}
