import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Row } from '../../../../ui/layout/Row';
import { Screen } from '../../../../ui/layout/Screen';
import { Notice } from '../../../../ui/Notice';
import { EmptyState } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { useScheduleOverlaps } from './queries';

export function OverlapsScreen({ navigation }: ScreenProps<'ScheduleOverlaps'>): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  return (
    <Screen title={t('schedules.overlaps.title')}>
      <PagedList
        query={useScheduleOverlaps()}
        header={<Notice tone="neutral" message={t('schedules.overlaps.hint')} />}
        emptyState={
          <EmptyState icon="check-circle-outline" title={t('schedules.overlaps.empty')} />
        }
        getGroup={({ date }) => ({ key: date, title: formatWeekdayDate(date) })}
        renderRow={({ employeeName, otherShiftId }) => (
          <Row
            title={employeeName}
            onPress={
              otherShiftId
                ? () => navigation.navigate('Shift', { shiftId: otherShiftId })
                : undefined
            }
          />
        )}
      />
    </Screen>
  );
}
