import { isInGroup } from '@workforce/domain/payroll/imss/idse/movementGroups';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Screen } from '../../../../ui/layout/Screen';
import { Toolbar } from '../../../../ui/layout/Toolbar';
import { EmptyState, NoResults } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { SearchField } from '../../../../ui/SearchField';
import { useSelection } from '../../../../ui/selection/useSelection';
import { GroupActions } from './GroupActions';
import { GroupNotice } from './GroupNotice';
import { PendingMovementRow } from './PendingMovementRow';
import { useMovementGroups, usePendingMovements } from './queries';
import { useRegistrationLabel } from './useRegistrationLabel';

/** The pending movements of one registration and type. With none selected, an action takes all. */
export function MovementsScreen({ route }: ScreenProps<'IdseMovements'>): ReactNode {
  const { registrationId, type } = route.params;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const selection = useSelection();
  const query = usePendingMovements({ registrationId, type, search });
  const group = useMovementGroups().data?.find((other) => isInGroup(other, route.params));

  return (
    <Screen
      title={t(`imss.idse.types.${type}`)}
      subtitle={useRegistrationLabel(registrationId)}
      footer={group && <GroupActions group={group} selectedIds={selection.toggledIds} />}
    >
      <Toolbar>
        <SearchField onSearch={setSearch} />
      </Toolbar>
      <PagedList
        query={query}
        header={group && <GroupNotice group={group} />}
        renderRow={(movement) => <PendingMovementRow movement={movement} selection={selection} />}
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <EmptyState icon="check-circle-outline" message={t('imss.idse.nothingPending')} />
          )
        }
      />
    </Screen>
  );
}
