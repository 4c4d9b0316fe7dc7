import { getMonth, getMonthStart } from '@workforce/domain/compliance/months';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { EmptyState } from '../../../ui/query/EmptyState';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useToday } from '../../companies/useToday';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { ObligationRow } from './ObligationRow';
import { OverdueCountRow } from './OverdueCountRow';
import { useCalendarMonth, useUpcomingObligations } from './queries';

export function TaxCalendarScreen({ navigation }: ScreenProps<'TaxCalendar'>): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonth(useToday()));
  const query = useCalendarMonth(month);
  const overdueCount = getVisibleData(useUpcomingObligations())?.overdueCount ?? 0;

  return (
    <Screen
      title={t('taxCalendar.title')}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('taxCalendar.settings.title')}
          onPress={() => navigation.navigate('CalendarSettings')}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {overdueCount > 0 && (
          <Section>
            <OverdueCountRow overdueCount={overdueCount} />
          </Section>
        )}
        <Section>
          <>
            <MonthHeader month={month} onChange={setMonth} />
            <MonthGrid monthStart={getMonthStart(month)} month={getVisibleData(query)} />
          </>
        </Section>
        <QueryView query={query}>
          {({ obligations }) =>
            obligations.length === 0 ? (
              <EmptyState
                icon="calendar-blank-outline"
                title={t('taxCalendar.noneInMonth')}
                message={t('taxCalendar.noneInMonthHint')}
              />
            ) : (
              <Section>
                {obligations.map((obligation) => (
                  <ObligationRow key={obligation.id} obligation={obligation} />
                ))}
              </Section>
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
