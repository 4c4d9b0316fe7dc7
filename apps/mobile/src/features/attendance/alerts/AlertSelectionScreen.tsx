import { MAX_RESOLVED_ALERT_COUNT, type Alert } from '@workforce/domain/attendance/alertSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { QueryView } from '../../../ui/query/QueryView';
import { SelectableRow } from '../../../ui/selection/SelectableRow';
import { SelectAllRow } from '../../../ui/selection/SelectAllRow';
import { includeRefetch } from '../day/includeRefetch';
import { useExplicitSelection } from '../../../ui/selection/useExplicitSelection';
import { AlertDetails } from './AlertDetails';
import { AlertFilters, type NamedAlertFilter } from './AlertFilters';
import { useAlerts, useOpenAlertGroups } from './queries';
import { useAlertLabels } from './useAlertLabels';

/** The first step of resolving many alerts: which ones. */
export function AlertSelectionScreen(props: ScreenProps<'AlertSelection'>): ReactNode {
  const { route, navigation } = props;
  const { t } = useTranslation();
  const { formatAlertShift, getSeverityGroup } = useAlertLabels();
  const [namedFilter, setNamedFilter] = useState<NamedAlertFilter>(route.params);
  const alertsQuery = useAlerts({ ...namedFilter.filter, status: 'open' });
  const groupsQuery = useOpenAlertGroups(namedFilter.filter);
  const groups = groupsQuery.data ?? [];
  const selectableIds = new Set(groups.flatMap(({ alertIds }) => alertIds));
  const selection = useExplicitSelection([...selectableIds]);
  const selectedCount = selection.selectedIds.length;

  function openForm(): void {
    navigation.navigate('ResolveAlerts', {
      groups: groups.map((group) => ({
        ...group,
        alertIds: group.alertIds.filter(selection.isSelected),
      })),
      isWholeList: selection.isAll,
    });
  }

  function renderSelectAll(): ReactNode {
    const count = selectableIds.size;
    const limitText = count === MAX_RESOLVED_ALERT_COUNT && t('attendanceDay.alerts.limitReached');
    return (
      count > 0 && (
        <SelectAllRow
          selection={selection}
          title={t('attendanceDay.selectAll', { count })}
          subtitle={limitText || undefined}
        />
      )
    );
  }

  function renderAlert(alert: Alert): ReactNode {
    const rowProps = {
      title: alert.employeeName,
      subtitle: formatAlertShift(alert),
      children: <AlertDetails alert={alert} />,
    };
    // The supervisor's own alert, and one beyond the limit, have no checkbox.
    if (!selectableIds.has(alert.id)) return <Row {...rowProps} />;
    return <SelectableRow {...rowProps} id={alert.id} selection={selection} />;
  }

  return (
    <Screen
      title={t('attendanceDay.alerts.resolveTitle')}
      footer={
        <Button
          label={
            selectedCount > 0
              ? t('attendanceDay.continueWith', { count: selectedCount })
              : t('attendanceDay.alerts.prompt')
          }
          isDisabled={selectedCount === 0}
          onPress={openForm}
        />
      }
    >
      <Toolbar>
        <AlertFilters {...namedFilter} groups={groups} onChange={setNamedFilter} />
      </Toolbar>
      <PagedList
        query={includeRefetch(alertsQuery, groupsQuery.refetch)}
        header={alertsQuery.data && <QueryView query={groupsQuery}>{renderSelectAll}</QueryView>}
        emptyState={<EmptyState icon="check-circle-outline" title={t('attendance.alerts.empty')} />}
        getGroup={getSeverityGroup}
        renderRow={renderAlert}
      />
    </Screen>
  );
}
