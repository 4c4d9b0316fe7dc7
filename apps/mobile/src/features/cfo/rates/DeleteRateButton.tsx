import { useNavigation } from '@react-navigation/native';
import type { DatedRate } from '@workforce/domain/cfo/rates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DestructiveButton } from '../../../ui/DestructiveButton';
import { useHasAccess } from '../../companies/companyContext';
import { formatRate } from './formatRate';
import { useDeleteRate } from './queries';

export function DeleteRateButton({ rate }: { rate: DatedRate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const canWrite = useHasAccess({ cfo: 'write' });
  const deleteRate = useDeleteRate();
  return (
    <DestructiveButton
      label={t('cfo.rates.delete')}
      title={t('cfo.rates.deleteTitle')}
      message={t('cfo.rates.deleteMessage', {
        rate: formatRate(rate.usdMxn),
        date: formatDate(rate.date),
      })}
      isDisabled={!canWrite}
      onConfirm={() => deleteRate.mutateAsync(rate.id).then(navigation.goBack)}
    />
  );
}
