import type { CorrectionRequest } from '@workforce/domain/attendance/corrections/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SelectAllRow } from '../../../ui/selection/SelectAllRow';
import { useExplicitSelection } from '../../../ui/selection/useExplicitSelection';
import { useDecisionAccess } from '../approvals/useDecisionAccess';
import { DecisionButtons } from './DecisionButtons';
import { useCorrectionRequests } from './queries';
import { RequestRow } from './RequestRow';

const views = ['requested', 'approved', 'rejected'] as const;

export function CorrectionRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const access = useDecisionAccess('approve');
  const [view, setView] = useState<(typeof views)[number]>('requested');
  const query = useCorrectionRequests(view);

  const canDecide = (request: CorrectionRequest): boolean =>
    request.status === 'requested' && access.canDecide(request);
  const requests = query.data ?? [];
  // "All" is the loaded requests, because a decision changes the pay and needs a look at each.
  const decidableRequests = requests.filter(canDecide);
  const selection = useExplicitSelection(decidableRequests.map(({ id }) => id));

  return (
    <Screen
      title={t('corrections.title')}
      footer={
        view === 'requested' &&
        requests.length > 0 && (
          <DecisionButtons
            requests={decidableRequests.filter(({ id }) => selection.isSelected(id))}
            onApproved={selection.clear}
          />
        )
      }
    >
      <Toolbar>
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`corrections.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      <PagedList
        query={query}
        header={decidableRequests.length > 1 && <SelectAllRow selection={selection} />}
        emptyState={
          <EmptyState
            icon="clock-edit-outline"
            title={t(`corrections.empty.${view}`)}
            message={t('corrections.emptyHint')}
          />
        }
        renderRow={(request) => (
          <RequestRow request={request} selection={canDecide(request) ? selection : undefined} />
        )}
      />
    </Screen>
  );
}
