import type { LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../ui/StatusChip';

interface ValidityChipProps {
  validFrom: LocalDate;
  /** The `validFrom` of the entry that applies now. Null if none does yet. */
  currentValidFrom: LocalDate | null;
}

/** Marks the current entry of a dated history, and those that are still to come. */
export function ValidityChip({ validFrom, currentValidFrom }: ValidityChipProps): ReactNode {
  const { t } = useTranslation();
  if (currentValidFrom !== null && validFrom < currentValidFrom) return null;
  return validFrom === currentValidFrom ? (
    <StatusChip tone="success" icon="check-circle-outline" label={t('employees.history.current')} />
  ) : (
    <StatusChip tone="info" icon="calendar-clock" label={t('employees.history.scheduled')} />
  );
}
