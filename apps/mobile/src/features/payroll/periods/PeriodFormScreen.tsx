import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../ui/layout/Screen';
import { QueryView } from '../../../ui/query/QueryView';
import { usePayGroups } from '../payGroups/queries';
import { NewPeriodForm } from './NewPeriodForm';

export function PeriodFormScreen(): ReactNode {
  const { t } = useTranslation();
  const groupsQuery = usePayGroups();
  const groups = groupsQuery.data ?? [];
  const initialGroup = groups.find(({ memberCount }) => memberCount > 0) ?? groups[0];

  if (initialGroup) return <NewPeriodForm groups={groups} initialGroup={initialGroup} />;
  return (
    <Screen title={t('payroll.periods.new')}>
      <QueryView query={groupsQuery}>{() => null}</QueryView>
    </Screen>
  );
}
