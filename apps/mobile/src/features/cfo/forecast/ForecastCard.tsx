import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { UsdViewRateContext } from '../displayCurrency';
import { ForecastSummary } from './ForecastSummary';
import { useForecast } from './queries';

interface ForecastCardProps {
  /** Without it, all companies where the user has `cfo`. */
  companyId?: string;
  formatAmount: (mxnAmount: string) => string;
}

export function ForecastCard({ companyId, formatAmount }: ForecastCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usdViewRate = use(UsdViewRateContext);
  const query = useForecast(companyId);
  const hasBalance = getVisibleData(query)?.missingInputs.includes('bankAccount') === false;

  return (
    <Section title={t('forecast.question')}>
      <QueryView query={query}>
        {(forecast) => <ForecastSummary forecast={forecast} formatAmount={formatAmount} />}
      </QueryView>
      {hasBalance && (
        <Row
          title={t('forecast.open')}
          onPress={() => navigation.navigate('Forecast', { companyId, usdViewRate })}
        />
      )}
    </Section>
  );
}
