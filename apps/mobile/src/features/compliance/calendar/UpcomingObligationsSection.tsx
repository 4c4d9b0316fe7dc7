import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { ObligationRow } from './ObligationRow';
import { OverdueCountRow } from './OverdueCountRow';
import { useUpcomingObligations } from './queries';

export function UpcomingObligationsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useUpcomingObligations();
  const upcoming = getVisibleData(query);
  const title = t('taxCalendar.upcoming');

  if (!upcoming) {
    return (
      <Section title={title}>
        <QueryView query={query}>{() => null}</QueryView>
      </Section>
    );
  }

  const { overdue, overdueCount, pending, isIsnDueDayAssumed } = upcoming;
  return (
    <Section title={title}>
      {overdue.map((obligation) => (
        <ObligationRow key={obligation.id} obligation={obligation} />
      ))}
      {overdueCount > overdue.length && <OverdueCountRow overdueCount={overdueCount} />}
      {pending.map((obligation) => (
        <ObligationRow key={obligation.id} obligation={obligation} />
      ))}
      {isIsnDueDayAssumed && (
        <Row
          icon="map-marker-question-outline"
          title={t('taxCalendar.setIsnDueDay')}
          subtitle={t('taxCalendar.setIsnDueDayHint')}
          onPress={() => navigation.navigate('CalendarSettings')}
        />
      )}
      <Row
        icon="calendar-month-outline"
        title={t('taxCalendar.fullCalendar')}
        onPress={() => navigation.navigate('TaxCalendar')}
      />
    </Section>
  );
}
