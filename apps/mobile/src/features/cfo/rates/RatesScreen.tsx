import type { DatedRate } from '@workforce/domain/cfo/rates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { StatusChip } from '../../../ui/StatusChip';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { formatRate } from './formatRate';
import { useRates } from './queries';

export function RatesScreen({ navigation }: ScreenProps<'Rates'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const canWrite = useHasAccess({ cfo: 'write' });
  const query = useRates();
  const currentRate = query.data?.find(({ date }) => date <= today);

  function renderRow(rate: DatedRate): ReactNode {
    return (
      <Row
        title={formatDate(rate.date)}
        trailing={<AppText variant="strong">{formatRate(rate.usdMxn)}</AppText>}
        onPress={() => navigation.navigate('RateForm', { rate })}
      >
        {rate === currentRate && (
          <StatusChip tone="success" icon="check" label={t('cfo.rates.current')} />
        )}
        {rate.date > today && (
          <StatusChip tone="neutral" icon="clock-outline" label={t('cfo.rates.scheduled')} />
        )}
      </Row>
    );
  }

  return (
    <Screen
      title={t('cfo.rates.title')}
      footer={
        <Button
          icon="plus"
          label={t('cfo.rates.add')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('RateForm', {})}
        />
      }
    >
      <PagedList
        query={query}
        getGroup={() => ({ key: '', title: t('cfo.rates.usdMxn') })}
        emptyState={
          <EmptyState
            icon="currency-usd"
            title={t('cfo.rates.empty')}
            message={t('cfo.rates.purpose')}
          />
        }
        renderRow={renderRow}
      />
    </Screen>
  );
}
