import { useNavigation } from '@react-navigation/native';
import type { Batch } from '@workforce/domain/payroll/imss/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { AppText } from '../../../../ui/AppText';
import { Row } from '../../../../ui/layout/Row';
import { StatusChip } from '../../../../ui/StatusChip';
import { useRegistrationLabel } from './useRegistrationLabel';

function BatchChip({ batch }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  const date = useFormatter().formatDate(batch.filedDate ?? batch.createdDate);
  if (batch.filedDate === null) {
    const label = t('imss.idse.batch.created', { date });
    return <StatusChip tone="warning" icon="file-clock-outline" label={label} />;
  }
  const label = t(`imss.idse.batch.${batch.isFiledElsewhere ? 'marked' : 'filed'}`, { date });
  return <StatusChip tone="success" icon="check-circle-outline" label={label} />;
}

export function BatchRow({ batch, isLink = true }: { batch: Batch; isLink?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  return (
    <Row
      title={t(`imss.idse.types.${batch.type}`)}
      subtitle={useRegistrationLabel(batch.registrationId)}
      trailing={<AppText variant="title">{formatNumber(batch.movementCount)}</AppText>}
      onPress={isLink ? () => navigation.navigate('IdseBatch', { batchId: batch.id }) : undefined}
    >
      <BatchChip batch={batch} />
    </Row>
  );
}
