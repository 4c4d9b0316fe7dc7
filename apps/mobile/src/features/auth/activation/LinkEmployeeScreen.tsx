import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useCompanySelection } from '../../companies/companyContext';
import { useCompanies } from '../../companies/queries';
import { useSession } from '../session/sessionContext';
import { UserRow } from '../UserRow';
import { CodeOwnerSection } from './CodeOwnerSection';
import { useLinkEmployee } from './queries';

/** Redeems an activation code with the signed-in account. */
export function LinkEmployeeScreen({ navigation, route }: ScreenProps<'LinkEmployee'>): ReactNode {
  const { code, details } = route.params;
  const { t } = useTranslation();
  const { user } = useSession();
  const { selectedCompany, selectCompany } = useCompanySelection();
  const linkEmployee = useLinkEmployee();
  const company = useCompanies().data?.find(({ id }) => id === details.companyId);
  const isRecovery = linkEmployee.isIdle && company?.employeeId === details.employeeId;

  // A code for this account's own employee was issued for a forgotten password.
  useEffect(() => {
    if (isRecovery) navigation.replace('Activation', route.params);
  }, [isRecovery, navigation, route.params]);

  async function linkAndOpenCheckIn(): Promise<void> {
    const { companyId } = await linkEmployee.mutateAsync(code);
    selectCompany(companyId);
    // Selecting the first company opens the tabs by itself.
    if (selectedCompany) {
      navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'CheckIn' } }] });
    }
  }

  return (
    <Screen
      title={t('auth.activation.linkTitle')}
      footer={
        <>
          <Button
            label={t('auth.activation.link')}
            requiresConnection
            onPress={linkAndOpenCheckIn}
          />
          <Button
            variant="text"
            label={t('auth.activation.createAnother')}
            onPress={() => navigation.navigate('Activation', route.params)}
          />
        </>
      }
    >
      <ScrollContent>
        <CodeOwnerSection details={details} />
        <Section title={t('auth.account.title')} footnote={t('auth.activation.linkHint')}>
          <UserRow user={user} />
        </Section>
        {details.isLinked && <Notice tone="info" message={t('auth.activation.replacesAccount')} />}
      </ScrollContent>
    </Screen>
  );
}
