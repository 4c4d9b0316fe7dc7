import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import { EmployeeRow } from '../../employees/EmployeeRow';
import { useEmployee } from '../../employees/queries';
import { CodeCard } from './CodeCard';
import { usePendingActivationCode } from './queries';
import { ShareCodeButtons } from './ShareCodeButtons';

/** Shows a new code until it is redeemed, replaced or revoked. */
export function ActivationCodeScreen({
  navigation,
  route,
}: ScreenProps<'ActivationCode'>): ReactNode {
  const { employee, activationCode } = route.params;
  const { t } = useTranslation();
  const codeQuery = usePendingActivationCode(employee.id);
  const hasBecomeLinked = useEmployee(employee.id).data?.isLinked && !employee.isLinked;
  // Cached data predates the code.
  const isCurrent = codeQuery.isFetchedAfterMount && codeQuery.isSuccess;

  if (isCurrent && codeQuery.data?.id !== activationCode.id) {
    return (
      <Screen title={t('members.activationCodes.title')}>
        <EmptyState
          icon={hasBecomeLinked ? 'cellphone-check' : 'qrcode-remove'}
          title={t(`members.activationCodes.${hasBecomeLinked ? 'activated' : 'noLongerPending'}`)}
          message={employee.name}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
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
