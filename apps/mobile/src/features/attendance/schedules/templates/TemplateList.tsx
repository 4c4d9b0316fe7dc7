import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../../ui/Button';
import { Row } from '../../../../ui/layout/Row';
import { EmptyState } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { useAttendanceFormatter } from '../../useAttendanceFormatter';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { useTemplates } from './queries';

export function TemplateList({ addAction }: { addAction: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useAttendanceFormatter();
  const { formatHours } = useScheduleFormatter();

  return (
    <PagedList
      query={useTemplates()}
      emptyState={
        <EmptyState
          icon="clock-outline"
          title={t('schedules.templates.emptyTitle')}
          message={t('schedules.templates.emptyMessage')}
          action={addAction}
        />
      }
      renderRow={(template) => {
        const breakMinutes = template.breaks.reduce((sum, { minutes }) => sum + minutes, 0);
        return (
          <Row
            title={template.name}
            subtitle={
              breakMinutes > 0
                ? t('schedules.templates.break', { duration: formatDuration(breakMinutes) })
                : t('schedules.templates.noBreak')
            }
            value={formatHours(template)}
            onPress={() => navigation.navigate('ShiftTemplateForm', { template })}
          />
        );
      }}
    />
  );
}
