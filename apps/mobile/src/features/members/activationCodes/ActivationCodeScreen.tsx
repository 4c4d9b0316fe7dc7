import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { EmployeeRow } from '../../employees/EmployeeRow';
import { CodeCard } from './CodeCard';
import { CodeResult } from './CodeResult';
import { usePendingActivationCode } from './queries';
import { ShareCodeButtons } from './ShareCodeButtons';

/** Shows a new code until it is redeemed, replaced or revoked. */
export function ActivationCodeScreen({ route }: ScreenProps<'ActivationCode'>): ReactNode {
  const { employee, activationCode } = route.params;
  const { t } = useTranslation();
  const codeQuery = usePendingActivationCode(employee.id);
  // Cached data predates the code.
  const isCurrent = codeQuery.isFetchedAfterMount && codeQuery.isSuccess;

  if (isCurrent && codeQuery.data?.id !== activationCode.id) {
    return (
      <Screen title={t('members.activationCodes.title')}>
        <CodeResult employee={employee} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('members.activationCodes.title')}
      footer={<ShareCodeButtons employeeName={employee.name} activationCode={activationCode} />}
    >
      <ScrollContent>
        <Section footnote={t('members.activationCodes.instructions')}>
          <EmployeeRow employee={employee} />
          <CodeCard {...activationCode} />
        </Section>
        <Notice tone="warning" message={t('members.activationCodes.scope')} />
      </ScrollContent>
    </Screen>
  );
}
