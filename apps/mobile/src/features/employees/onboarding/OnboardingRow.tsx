import { useNavigation } from '@react-navigation/native';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { OnboardingProgress } from './OnboardingProgress';
import { useOnboarding } from './queries';

/** Needs `employees: read`. */
export function OnboardingRow({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onboarding = useOnboarding(employee.id).data;

  return (
    <Section>
      <Row
        icon="clipboard-check-outline"
        title={t(
          onboarding?.missingItems.length === 0 ? 'onboarding.ready' : 'onboarding.continue',
        )}
        onPress={() => navigation.navigate('Onboarding', { employeeId: employee.id })}
      >
        {onboarding && <OnboardingProgress checklist={onboarding.checklist} />}
      </Row>
    </Section>
  );
}
