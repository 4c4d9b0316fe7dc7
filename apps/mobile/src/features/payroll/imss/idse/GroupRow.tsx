import { useNavigation } from '@react-navigation/native';
import type { MovementGroup } from '@workforce/domain/payroll/imss/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { AppText } from '../../../../ui/AppText';
import { Row } from '../../../../ui/layout/Row';
import { StatusChip } from '../../../../ui/StatusChip';
import { DeadlineChip } from './DeadlineChip';
import { useRegistrationLabel } from './useRegistrationLabel';

export function GroupRow({ group }: { group: MovementGroup }): ReactNode {
  const { registrationId, type, movementCount, overdueCount, leftOutCount, deadline } = group;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();

  return (
    <Row
      title={t(`imss.idse.types.${type}`)}
      subtitle={useRegistrationLabel(registrationId)}
      trailing={<AppText variant="title">{formatNumber(movementCount)}</AppText>}
      onPress={() => navigation.navigate('IdseMovements', { registrationId, type })}
    >
      {leftOutCount > 0 && (
        <AppText variant="secondary" tone="warning">
          {t('imss.idse.leftOutCount', { count: leftOutCount })}
        </AppText>
      )}
      {overdueCount > 0 ? (
        <StatusChip
          tone="critical"
          icon="alert-circle"
          label={t('imss.idse.overdueCount', { count: overdueCount })}
        />
      ) : (
        <DeadlineChip deadline={deadline} />
      )}
    </Row>
  );
}
