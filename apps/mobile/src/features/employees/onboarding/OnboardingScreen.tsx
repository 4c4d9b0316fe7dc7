import { hasConfidentialFields } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Avatar } from '../../../ui/Avatar';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useEmployee } from '../queries';
import { ActivationFooter } from './ActivationFooter';
import { ChecklistRow } from './ChecklistRow';
import { OnboardingProgress } from './OnboardingProgress';
import { OnboardingResult } from './OnboardingResult';
import { useOnboarding } from './queries';
import { RequiredDataSection } from './RequiredDataSection';

export function OnboardingScreen({ route, navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const { employeeId } = route.params;
  const { t } = useTranslation();
  const employeeQuery = useEmployee(employeeId);
  const onboardingQuery = useOnboarding(employeeId);
  const employee = getVisibleData(employeeQuery);
  const onboarding = getVisibleData(onboardingQuery);

  if (employee && employee.status !== 'onboarding') return <OnboardingResult employee={employee} />;
  if (!employee || !onboarding) {
    return (
      <Screen title={t('onboarding.title')}>
        <QueryView<unknown> query={employee ? onboardingQuery : employeeQuery}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('onboarding.title')}
      footer={<ActivationFooter employeeId={employeeId} missingItems={onboarding.missingItems} />}
    >
      <ScrollContent
        onRefresh={() => Promise.all([employeeQuery.refetch(), onboardingQuery.refetch()])}
      >
        <Section>
          <Row
            leading={<Avatar name={employee.name} />}
            title={employee.name}
            onPress={() => navigation.navigate('Employee', { employeeId }, { pop: true })}
          >
            <OnboardingProgress checklist={onboarding.checklist} />
          </Row>
        </Section>
        <Section>
          {onboarding.checklist.map((item) => (
            <ChecklistRow key={item.type} employee={employee} item={item} />
          ))}
        </Section>
        {hasConfidentialFields(employee) && <RequiredDataSection employee={employee} />}
      </ScrollContent>
    </Screen>
  );
}
