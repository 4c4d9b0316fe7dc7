import { leaveShorteningSchema } from '@workforce/domain/attendance/leaves/schemas';
import { addDays } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { DateField } from '../../../../ui/form/DateField';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { useToday } from '../../../companies/useToday';
import { LeaveRow } from '../LeaveRow';
import { useShortenLeave } from '../queries';

export function ShortenLeaveFormScreen({ route }: ScreenProps<'ShortenLeaveForm'>): ReactNode {
  const { leave } = route.params;
  const { t } = useTranslation();
  const shortenLeave = useShortenLeave(leave.id);
  const yesterday = addDays(useToday(), -1);
  const latestEndDate = addDays(leave.endDate, -1);
  const isInProgress = leave.startDate <= yesterday && yesterday <= latestEndDate;
  const form = useZodForm(leaveShorteningSchema, {
    endDate: isInProgress ? yesterday : latestEndDate,
    reason: '',
  });

  return (
    <FormScreen title={t('leaves.shorten.title')} form={form} onSubmit={shortenLeave.mutateAsync}>
      <Section>
        <LeaveRow leave={leave} />
      </Section>
      <Section footnote={t('leaves.shorten.hint')}>
        <DateField
          form={form}
          name="endDate"
          label={t('leaves.shorten.endDate')}
          maximumDate={latestEndDate}
        />
        <TextField form={form} name="reason" kind="note" label={t('leaves.reason')} />
      </Section>
    </FormScreen>
  );
}
