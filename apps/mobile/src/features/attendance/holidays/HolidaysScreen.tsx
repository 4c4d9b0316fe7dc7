import { parseLocalDate } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { QueryView } from '../../../ui/query/QueryView';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { HolidayRow } from './HolidayRow';
import { useHolidays } from './queries';

export function HolidaysScreen({ navigation }: ScreenProps<'Holidays'>): ReactNode {
  const { t } = useTranslation();
  const canApprove = useHasAccess({ attendance: 'approve' });
  const currentYear = parseLocalDate(useToday()).year;
  const [year, setYear] = useState(String(currentYear));
  const query = useHolidays(Number(year));
  const years = [currentYear - 1, currentYear, currentYear + 1].map(String);

  return (
    <Screen
      title={t('holidays.title')}
      footer={
        <Button
          label={t('holidays.add')}
          isDisabled={!canApprove}
          onPress={() => navigation.navigate('HolidayForm')}
        />
      }
    >
      <Toolbar>
        <SegmentedControl
          options={years.map((value) => ({ value, label: value }))}
          value={year}
          onChange={setYear}
        />
      </Toolbar>
      <QueryView query={query}>
        {(holidays) => (
          <ScrollContent onRefresh={query.refetch}>
            <Section footnote={t('holidays.hint')}>
              {holidays.map((holiday) => (
                <HolidayRow key={holiday.date} holiday={holiday} />
              ))}
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
