import type { Holiday } from '@workforce/domain/attendance/holidays/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DeleteButton } from '../../../ui/DeleteButton';
import { Row } from '../../../ui/layout/Row';
import { useHasAccess } from '../../companies/companyContext';
import { useDeleteHoliday } from './queries';

export function HolidayRow({ holiday }: { holiday: Holiday }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const canApprove = useHasAccess({ attendance: 'approve' });
  const deleteHoliday = useDeleteHoliday();
  const date = formatWeekdayDate(holiday.date);
  const subtitle = `${date} · ${t(`holidays.types.${holiday.type}`)}`;

  if (holiday.type === 'legal') {
    return <Row title={t(`holidays.names.${holiday.name}`)} subtitle={subtitle} />;
  }
  return (
    <Row
      title={holiday.name}
      subtitle={subtitle}
      trailing={
        <DeleteButton
          label={t('holidays.delete')}
          title={t('holidays.deleteTitle')}
          message={`${holiday.name}\n${date}`}
          isDisabled={!canApprove}
          onDelete={() => deleteHoliday.mutateAsync(holiday.id)}
        />
      }
    />
  );
}
