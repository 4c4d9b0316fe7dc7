import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import type { IconName } from '../../../ui/theme';
import { useOnlyPlant } from '../../projects/plants/queries';
import type { en } from './translations';

interface AttendanceMenuSheetProps {
  date: LocalDate;
  selectedPlant: Plant | null;
  onClose: () => void;
}

/** The way to the rest of Attendance. It passes on the chosen day and plant. */
export function AttendanceMenuSheet({
  date,
  selectedPlant,
  onClose,
}: AttendanceMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const onlyPlant = useOnlyPlant();
  const plant = selectedPlant ?? onlyPlant ?? null;

  function renderLink(name: keyof typeof en.menu, icon: IconName, onPress: () => void): ReactNode {
    function openLink(): void {
      onClose();
      onPress();
    }
    return <Row icon={icon} title={t(`attendanceDay.menu.${name}`)} onPress={openLink} />;
  }

  return (
    <Sheet title={t('attendanceDay.menu.title')} onClose={onClose}>
      <ScrollContent>
        <Section>
          {renderLink('week', 'calendar-week', () =>
            navigate('Week', { plant: selectedPlant, date }),
          )}
          {renderLink('schedules', 'calendar-sync-outline', () => navigate('Schedules'))}
          {renderLink('oneOffShifts', 'calendar-plus', () =>
            navigate('ScheduleForm', { plant, date }),
          )}
        </Section>
        <Section>
          {renderLink('leaves', 'calendar-remove-outline', () => navigate('Leaves'))}
          {renderLink('holidays', 'calendar-star', () => navigate('Holidays'))}
        </Section>
        <Section>
          {renderLink('timeClockImport', 'tray-arrow-up', () => navigate('TimeClockImport'))}
          {renderLink('timeRecordExport', 'tray-arrow-down', () =>
            navigate('TimeRecordExport', { plant }),
          )}
        </Section>
      </ScrollContent>
    </Sheet>
  );
}
