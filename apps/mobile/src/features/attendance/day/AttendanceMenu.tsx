import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import type { IconName } from '../../../ui/theme';
import type { en } from './translations';

interface AttendanceMenuProps {
  date: LocalDate;
  plant: Plant | null;
}

/** The way to the rest of Attendance. It passes on the chosen day and plant. */
export function AttendanceMenu({ date, plant }: AttendanceMenuProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function renderLink(name: keyof typeof en.menu, icon: IconName, onPress: () => void): ReactNode {
    function openLink(): void {
      setIsOpen(false);
      onPress();
    }
    return <Row icon={icon} title={t(`attendanceDay.menu.${name}`)} onPress={openLink} />;
  }

  return (
    <>
      <IconButton
        icon="menu"
        label={t('attendanceDay.menu.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('attendanceDay.menu.title')} onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <Section>
              {renderLink('week', 'calendar-week', () => navigate('Week', { plant, date }))}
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
      )}
    </>
  );
}
