import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AppText } from '../../../ui/AppText';
import { countAlerts, type AlertCounts } from './countAlerts';
import { ResolutionForm } from './ResolutionForm';

/** The second step of resolving many alerts. It resolves exactly those that it counts. */
export function ResolveAlertsScreen(props: ScreenProps<'ResolveAlerts'>): ReactNode {
  const { route, navigation } = props;
  const { groups, isWholeList } = route.params;
  const { t } = useTranslation();
  const alertCount = groups.flatMap(({ alertIds }) => alertIds).length;
  const countTexts = (Object.entries(countAlerts(groups)) as [keyof AlertCounts, number][])
    .filter(([, count]) => count > 0)
    .map(([type, count]) => t(`attendanceDay.alerts.counts.${type}`, { count }));

  return (
    <ResolutionForm
      title={t('attendanceDay.alerts.resolveTitle')}
      submitLabel={t('attendanceDay.alerts.submit', { count: alertCount })}
      groups={groups}
      // With no alert left to select, the selection screen closes too.
      onResolved={isWholeList ? () => navigation.pop(2) : undefined}
    >
      <AppText variant="strong">{countTexts.join(' · ')}</AppText>
    </ResolutionForm>
  );
}
