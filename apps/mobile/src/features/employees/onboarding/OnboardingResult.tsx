import { useNavigation } from '@react-navigation/native';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Notice } from '../../../ui/Notice';
import { AppAccessSection } from '../detail/AppAccessSection';

/** The onboarding screen of an employee who has left that status. It offers the next step. */
export function OnboardingResult({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('onboarding.title')}
      footer={<Button variant="tonal" label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        {employee.status === 'active' ? (
          <>
            <Notice tone="success" message={t('onboarding.activated', { name: employee.name })} />
            <AppAccessSection employee={employee} />
          </>
        ) : (
          <Notice tone="neutral" message={t('onboarding.terminated')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
