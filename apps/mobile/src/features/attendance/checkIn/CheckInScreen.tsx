import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { QueryView } from '../../../ui/query/QueryView';
import { useCompany } from '../../companies/companyContext';
import { useRefetchOnFocus } from '../history/useRefetchOnFocus';
import { CheckInContent } from './CheckInContent';
import { useCheckInData } from './queries';

export function CheckInScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCheckInData(useCompany());
  useRefetchOnFocus('lastCheckIn');
  return (
    <Screen title={t('common.sections.CheckIn')}>
      <QueryView query={query}>
        {(data) =>
          data.plants.length > 0 ? (
            <CheckInContent {...data} onRefresh={query.refetch} />
          ) : (
            <EmptyState
              icon="factory"
              title={t('projects.plants.emptyTitle')}
              message={t('checkIn.noPlants')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
