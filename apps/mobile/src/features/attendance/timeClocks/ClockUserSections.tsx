import type { ClockReport, ClockUser } from '@workforce/domain/attendance/timeClocks/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { AppText } from '../../../ui/AppText';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { Row } from '../../../ui/layout/Row';
import { ExpandableSection } from '../../employees/roster/ExpandableSection';
import { ClockUserSheet } from './ClockUserSheet';
import { useSaveClockUserLink } from './queries';

const LIST_NAMES = ['otherNameUsers', 'unknownUsers', 'linkedUsers'] as const;

interface ClockUserSectionsProps {
  report: ClockReport;
  plantId: string;
  /** The links that were saved after `report`, by `clockUserId`. */
  changedLinks: Map<string, ClockUser['employee']>;
  onLinkSaved: (clockUserId: string, employee: ClockUser['employee']) => void;
}

function ClockUserRow({ user, onPress }: { user: ClockUser; onPress: () => void }): ReactNode {
  const { clockUserId, name, punchCount, status, employee } = user;
  const { t } = useTranslation();
  const idLabel = t('timeClocks.users.id', { clockUserId });
  const countLabel = t('timeClocks.users.punchCount', { count: punchCount });
  return (
    <Row
      title={name ?? idLabel}
      subtitle={name ? `${idLabel} · ${countLabel}` : countLabel}
      onPress={onPress}
    >
      <AppText variant="secondary" tone={status === 'linked' ? 'success' : 'warning'}>
        {t(`timeClocks.users.statuses.${status}`, { name: employee?.name })}
      </AppText>
    </Row>
  );
}

/** The clock users who do not simply match an employee number. A tap links one to an employee. */
export function ClockUserSections({
  report,
  plantId,
  changedLinks,
  onLinkSaved,
}: ClockUserSectionsProps): ReactNode {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  const saveLink = useSaveClockUserLink();
  const [selectedUser, setSelectedUser] = useState<ClockUser>();

  function applyChangedLink(user: ClockUser): ClockUser {
    const employee = changedLinks.get(user.clockUserId);
    if (employee === undefined) return user;
    return { ...user, employee, status: employee ? 'linked' : 'unknown' };
  }

  async function linkUser(
    { clockUserId }: ClockUser,
    employee: ClockUser['employee'],
  ): Promise<void> {
    try {
      await saveLink.mutateAsync({ plantId, clockUserId, employeeId: employee?.id ?? null });
      onLinkSaved(clockUserId, employee);
    } catch (error) {
      showMessage(translateError(error));
    }
  }

  return (
    <>
      {LIST_NAMES.map((listName) => (
        <ExpandableSection
          key={listName}
          title={t(`timeClocks.users.${listName}`)}
          totalCount={report[listName].totalCount}
        >
          {report[listName].items.map(applyChangedLink).map((user) => (
            <ClockUserRow
              key={user.clockUserId}
              user={user}
              onPress={() => setSelectedUser(user)}
            />
          ))}
        </ExpandableSection>
      ))}
      {selectedUser && (
        <ClockUserSheet
          user={selectedUser}
          onSelect={(employee) => void linkUser(selectedUser, employee)}
          onClose={() => setSelectedUser(undefined)}
        />
      )}
    </>
  );
}
