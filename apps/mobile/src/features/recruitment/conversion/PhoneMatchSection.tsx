import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { ChipLine } from '../../../ui/ChipLine';
import { useHasAccess } from '../../companies/companyContext';
import { EmployeeStatusChip } from '../../employees/EmployeeStatusChip';
import { StageChip } from '../StageChip';
import { useInstantFormatter } from '../useInstantFormatter';
import { usePhoneMatches } from './queries';

interface PhoneMatchSectionProps {
  /** In E.164. */
  phone: string;
  /** The candidate on screen, who is not a match. */
  candidateId: string;
}

/** The other candidates and the employees who have `phone`. Renders nothing without any. */
export function PhoneMatchSection({ phone, candidateId }: PhoneMatchSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLocalDate } = useInstantFormatter();
  const canReadEmployees = useHasAccess({ employees: 'read' });
  const { data, isLoadingError, refetch } = usePhoneMatches(phone);
  const employees = data?.employees ?? [];
  // A converted candidate and their employee record are one person.
  const candidates = (data?.candidates ?? []).filter(
    ({ id, employeeId }) =>
      id !== candidateId && !employees.some((employee) => employee.id === employeeId),
  );

  if (isLoadingError) {
    const action = { label: t('common.retry'), onPress: refetch };
    return <Notice tone="warning" message={t('recruitment.matches.failed')} action={action} />;
  }
  if (employees.length + candidates.length === 0) return null;

  return (
    <Section>
      <Row tone="warning" icon="alert-outline" title={t('recruitment.matches.title')} />
      {employees.map(({ id, name, status }) => (
        <Row
          key={id}
          title={name}
          onPress={
            canReadEmployees ? () => navigation.navigate('Employee', { employeeId: id }) : undefined
          }
        >
          <ChipLine
            chip={<EmployeeStatusChip status={status} />}
            text={t('recruitment.matches.employee')}
          />
        </Row>
      ))}
      {candidates.map(({ id, name, stage, stageChangedAt, timeZone, rejectReason }) => (
        <Row
          key={id}
          title={name}
          subtitle={rejectReason ?? undefined}
          onPress={() => navigation.dispatch(StackActions.push('Candidate', { candidateId: id }))}
        >
          <ChipLine
            chip={<StageChip stage={stage} />}
            text={formatLocalDate(stageChangedAt, timeZone)}
          />
        </Row>
      ))}
    </Section>
  );
}
