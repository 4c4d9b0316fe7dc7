import { legalMaximums } from '@workforce/domain/attendance/overtime/proposalDays';
import type { ListedProposal } from '@workforce/domain/attendance/overtime/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';

/** What approving `proposals` entails. */
export function ProposalNotices({ proposals }: { proposals: ListedProposal[] }): ReactNode {
  const { t } = useTranslation();
  const premiumCount = proposals.filter((day) => day.isRestDay || day.isHoliday).length;
  const violations = legalMaximums.flatMap((maximum) => {
    const count = proposals.filter((day) => day.exceededMaximums.includes(maximum)).length;
    return count > 0 ? t(`overtime.notices.${maximum}`, { count }) : [];
  });

  return (
    <>
      {violations.length > 0 && (
        <Notice tone="warning" message={[...violations, t('overtime.notices.law')].join(' ')} />
      )}
      {premiumCount > 0 && (
        <Notice tone="info" message={t('overtime.notices.premium', { count: premiumCount })} />
      )}
    </>
  );
}
