import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { useReviewedEmployees } from './queries';
import { ReviewedEmployeeRow } from './ReviewedEmployeeRow';
import { useIssueResolver } from './useIssueResolver';

export function ReviewIssueScreen({ route }: ScreenProps<'PayrollReviewIssue'>): ReactNode {
  const { periodId, issue } = route.params;
  const { t } = useTranslation();
  const openEmployee = useIssueResolver(periodId, issue);
  const hint = t(`payrollReview.hints.${issue}`);

  return (
    <Screen title={t(`payrollReview.issues.${issue}`)}>
      <PagedList
        query={useReviewedEmployees(periodId, issue)}
        header={
          <Notice
            tone="neutral"
            message={openEmployee ? hint : `${hint} ${t('payrollReview.askSupervisor')}`}
          />
        }
        renderRow={(employee) => (
          <ReviewedEmployeeRow employee={employee} issue={issue} onOpen={openEmployee} />
        )}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            title={t('payrollReview.resolvedTitle')}
            message={t('payrollReview.resolvedMessage')}
          />
        }
      />
    </Screen>
  );
}
