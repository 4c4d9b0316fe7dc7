import type { SoleOwnership } from '@workforce/domain/auth/accountSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';

/** What deleting the account erases and keeps, and the companies that prevent it. */
export function DeletionEffects({
  soleOwnerships,
}: {
  soleOwnerships: SoleOwnership[];
}): ReactNode {
  const { t } = useTranslation();

  function joinCompanyNames(hasOtherMembers: boolean): string {
    return soleOwnerships
      .filter((ownership) => ownership.hasOtherMembers === hasOtherMembers)
      .map(({ companyName }) => companyName)
      .join('; ');
  }

  const blockingNames = joinCompanyNames(true);
  const singleMemberNames = joinCompanyNames(false);
  return (
    <>
      {blockingNames !== '' && (
        <Notice
          tone="critical"
          message={t('auth.account.deletion.lastOwner', { companyNames: blockingNames })}
        />
      )}
      {singleMemberNames !== '' && (
        <Notice
          tone="warning"
          message={t('auth.account.deletion.onlyMember', { companyNames: singleMemberNames })}
        />
      )}
      <Section>
        <Row
          icon="trash-can-outline"
          title={t('auth.account.deletion.erased')}
          subtitle={t('auth.account.deletion.erasedItems')}
        />
        <Row
          icon="archive-outline"
          title={t('auth.account.deletion.retained')}
          subtitle={t('auth.account.deletion.retainedItems')}
        />
      </Section>
    </>
  );
}
