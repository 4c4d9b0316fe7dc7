import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { MonthSelector } from '../../../ui/MonthSelector';
import { EmptyState } from '../../../ui/query/EmptyState';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useToday } from '../../companies/useToday';
import { MonthGrid } from './MonthGrid';
import { ObligationRow } from './ObligationRow';
import { OverdueCountRow } from './OverdueCountRow';
import { useCalendarMonth, useUpcomingObligations } from './queries';

export function TaxCalendarScreen({ navigation }: ScreenProps<'TaxCalendar'>): ReactNode {
  const { t } = useTranslation();
  const [monthStart, setMonthStart] = useState(`${useToday().slice(0, 'YYYY-MM'.length)}-01`);
  const query = useCalendarMonth(monthStart);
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
            <MonthSelector monthStart={monthStart} onChange={setMonthStart} />
            <MonthGrid monthStart={monthStart} month={getVisibleData(query)} />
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
