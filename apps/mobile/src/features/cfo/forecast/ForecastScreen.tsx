import type { Forecast } from '@workforce/domain/cfo/forecast/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData } from '../../../ui/query/QueryView';
import { UsdViewRateContext, useDisplayCurrency } from '../displayCurrency';
import { AssumptionsRow } from './AssumptionsRow';
import { CompanyItemRow } from './CompanyItemRow';
import { ForecastChart } from './ForecastChart';
import { ForecastSummary } from './ForecastSummary';
import { InvoiceItemRow } from './InvoiceItemRow';
import { useForecast, useForecastRows, type ForecastRow } from './queries';
import { useScopeName } from './useScopeName';

function BalanceRow({ title, amount }: { title: string; amount: string }): ReactNode {
  const { formatAmount } = useDisplayCurrency();
  return (
    <Row
      title={title}
      trailing={
        <View><AppText variant="strong" tone={amount.startsWith('-') ? 'critical' : undefined}>
          {formatAmount(amount)}
        </AppText></View>
      }
    />
  );
}

function ForecastHeader({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useDisplayCurrency();
  return (
    <>
      <Section>
        <ForecastSummary forecast={forecast} formatAmount={formatAmount} />
        <ForecastChart forecast={forecast} />
      </Section>
      <Section footnote={t('forecast.overdueRule')}>
        <BalanceRow title={t('forecast.openingBalance')} amount={forecast.openingBalance} />
        <Row
          title={t('forecast.overdueReceivables')}
          subtitle={t('forecast.notCounted')}
          value={formatAmount(forecast.overdueReceivables)}
        />
        <AssumptionsRow forecast={forecast} />
      </Section>
    </>
  );
}

export function ForecastScreen({ route }: ScreenProps<'Forecast'>): ReactNode {
  const { companyId, usdMxn } = route.params;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const forecast = getVisibleData(useForecast(companyId));

  function renderRow({ week, item }: ForecastRow): ReactNode {
    if (!item) return <BalanceRow title={t('forecast.closingBalance')} amount={week.closingBalance} />;
    if ('companyId' in item) return <CompanyItemRow item={item} showsCompany={!companyId} />;
    return <InvoiceItemRow item={item} week={week} view={route.params} />;
  }

  return (
    <UsdViewRateContext value={usdMxn}>
      <Screen title={t('forecast.question')} subtitle={useScopeName(companyId)}>
        <PagedList
          query={useForecastRows(companyId)}
          header={forecast && <ForecastHeader forecast={forecast} />}
          getGroup={({ week }) => ({ key: week.start, title: formatDateRange(week.start, week.end) })}
          renderRow={renderRow}
          emptyState={null}
        />
      </Screen>
    </UsdViewRateContext>
  );
}
