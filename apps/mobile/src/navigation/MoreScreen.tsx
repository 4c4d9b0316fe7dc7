import { useNavigation } from '@react-navigation/native';
import { employeeInvitationRule } from '@workforce/domain/members/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '../features/auth/account/AccountRow';
import { EnterCodeRow } from '../features/auth/EnterCodeRow';
import { useSession } from '../features/auth/session/sessionContext';
import { SignOutRow } from '../features/auth/SignOutRow';
import { UserRow } from '../features/auth/UserRow';
import { useCompany, useHasAccess } from '../features/companies/companyContext';
import { useNotificationKinds } from '../features/notifications/useNotificationKinds';
import { Row } from '../ui/layout/Row';
import { Screen } from '../ui/layout/Screen';
import { ScrollContent } from '../ui/layout/ScrollContent';
import { Section } from '../ui/layout/Section';
import { Notice } from '../ui/Notice';
import { useOpenSection, useSections } from './sections';

/** The sections that did not fit in the tab bar, and the settings. */
export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const company = useCompany();
  const canIssueCodes = useHasAccess(employeeInvitationRule);
  const notificationKinds = useNotificationKinds();
  const { tabSections, overflowSections } = useSections();
  const openSection = useOpenSection();

  return (
    <Screen title={t('common.sections.More')}>
      <ScrollContent>
        {tabSections.length === 0 && <Notice tone="info" message={t('common.noSections')} />}
        <Section>
          <UserRow user={user} onPress={() => navigation.navigate('Account')} />
        </Section>
        {overflowSections.length > 0 && (
          <Section>
            {overflowSections.map(({ name, icon }) => (
              <Row
                key={name}
                icon={icon}
                title={t(`common.sections.${name}`)}
                onPress={() => openSection(name)}
              />
            ))}
          </Section>
        )}
        <Section title={t('common.settings')}>
          {company.isOwner && (
            <Row
              icon="account-key-outline"
              title={t('members.title')}
              onPress={() => navigation.navigate('Members')}
            />
          )}
          {company.isOwner && (
            <Row
              icon="domain"
              title={t('companies.details')}
              onPress={() => navigation.navigate('CompanyForm', { company })}
            />
          )}
          {company.isOwner && (
            <Row
              icon="clipboard-text-clock-outline"
              title={t('audit.title')}
              onPress={() => navigation.navigate('AuditLog')}
            />
          )}
          {canIssueCodes && (
            <Row
              icon="printer-outline"
              title={t('members.activationCodes.sheet.title')}
              subtitle={t('members.activationCodes.sheet.description')}
              onPress={() => navigation.navigate('ActivationSheet')}
            />
          )}
          {notificationKinds.length > 0 && (
            <Row
              icon="bell-outline"
              title={t('notifications.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )}
          <AccountRow />
          <EnterCodeRow />
          <SignOutRow />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
