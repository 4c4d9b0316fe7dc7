import { useNavigation } from '@react-navigation/native';
import type { ShiftPattern } from '@workforce/domain/attendance/schedules/patternSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../../ui/layout/Row';
import { EmptyState } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { useHasAccess } from '../../../companies/companyContext';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { PresetSection } from './PresetSection';
import { usePatterns } from './queries';

export function PatternList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const { formatPattern } = useScheduleFormatter();

  function openPattern(pattern: ShiftPattern): void {
    navigation.navigate('ShiftPatternForm', { pattern });
  }

  return (
    <PagedList
      query={usePatterns()}
      emptyState={
        canWrite ? (
          <PresetSection savedPatterns={[]} onCreate={openPattern} />
        ) : (
          <EmptyState icon="calendar-sync-outline" title={t('schedules.patterns.emptyTitle')} />
        )
      }
      renderRow={(pattern) => (
        <Row
          title={pattern.name}
          subtitle={formatPattern(pattern)}
          onPress={() => openPattern(pattern)}
        />
      )}
    />
  );
}
