import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { useSession } from '../session/sessionContext';
import { UserRow } from '../UserRow';
import { SignOutOtherDevicesRow } from './SignOutOtherDevicesRow';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Screen title={t('auth.account.title')}>
      <ScrollContent>
        <Section>
          <UserRow user={user} />
        </Section>
        <Section
          title={t('auth.account.security')}
          footnote={user.email ? undefined : t('auth.account.recoveryHint')}
        >
          <Row
            icon="lock-outline"
            title={t('auth.account.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          {user.username !== null && (
            <Row
              icon="account-edit-outline"
              title={t('auth.account.username.title')}
              onPress={() => navigation.navigate('ChangeUsername')}
            />
          )}
          <SignOutOtherDevicesRow />
        </Section>
        <Section>
          <Row
            icon="account-remove-outline"
            tone="critical"
            title={t('auth.account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
