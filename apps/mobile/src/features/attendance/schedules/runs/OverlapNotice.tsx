import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../ui/Notice';

export function OverlapNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      message={t('schedules.overlaps.notice')}
      action={{
        label: t('schedules.overlaps.open'),
        onPress: () => navigation.navigate('ScheduleOverlaps'),
      }}
    />
  );
}
