import { useNavigation } from '@react-navigation/native';
import { isInGroup } from '@workforce/domain/payroll/imss/idse/movementGroups';
import type { MovementGroup } from '@workforce/domain/payroll/imss/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../ui/Notice';
import { useRegistrations } from '../../registrations/queries';
import { useBatches } from './queries';

/** What the clerk must know before creating the group's file. */
export function GroupNotice({ group }: { group: MovementGroup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const registration = useRegistrations().data?.find(({ id }) => id === group.registrationId);
  const batch = useBatches({ isFiled: false }).data?.find((other) => isInGroup(other, group));

  if (group.type === 'cancellation') {
    return <Notice tone="warning" message={t('imss.idse.cancellationHint')} />;
  }
  if (registration?.guideNumber === null) {
    const onPress = (): void => navigation.navigate('EmployerRegistrationForm', { registration });
    const action = { label: t('imss.idse.enterGuideNumber'), onPress };
    return (
      <Notice tone="warning" message={t('imss.errors.GUIDE_NUMBER_MISSING')} action={action} />
    );
  }
  if (!batch) return null;

  const onPress = (): void => navigation.navigate('IdseBatch', { batchId: batch.id });
  const action = { label: t('imss.idse.openBatch'), onPress };
  return <Notice tone="info" message={t('imss.idse.hasUnconfirmedBatch')} action={action} />;
}
