import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/IconButton';
import { AttendanceMenuSheet } from './AttendanceMenuSheet';

interface AttendanceMenuProps {
  date: LocalDate;
  plant: Plant | null;
}

export function AttendanceMenu({ date, plant }: AttendanceMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="menu"
        label={t('attendanceDay.menu.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AttendanceMenuSheet date={date} selectedPlant={plant} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
