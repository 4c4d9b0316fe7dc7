import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@workforce/domain/phones';
import type { Candidate } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { ContactButtons } from '../ContactButtons';
import { useInstantFormatter } from '../useInstantFormatter';

export function CandidateSections({ candidate }: { candidate: Candidate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { formatLocalDate, formatLocalDateTime } = useInstantFormatter();
  const canWrite = useHasAccess({ recruit: 'write' });
  const canReadEmployees = useHasAccess({ employees: 'read' });
  const { expectedArrival, arrivedAt, timeZone, rejectReason, employeeId } = candidate;
  const notSet = t('recruitment.notSet');

  return (
    <>
      {employeeId && (
        <Section>
          <Row
            icon="badge-account-outline"
            title={t(`recruitment.conversion.${canReadEmployees ? 'openEmployee' : 'converted'}`)}
            onPress={
              canReadEmployees ? () => navigation.navigate('Employee', { employeeId }) : undefined
            }
          />
        </Section>
      )}
      {rejectReason && (
        <Section title={t('recruitment.rejection.reason')}>
          <Row
            title={rejectReason}
            onPress={
              canWrite ? () => navigation.navigate('RejectCandidate', { candidate }) : undefined
            }
          />
        </Section>
      )}
      <Section>
        <Row
          title={formatPhone(candidate.phone)}
          subtitle={t('recruitment.fields.phone')}
          trailing={<ContactButtons candidate={candidate} />}
        />
      </Section>
      <Section>
        <Row title={t('recruitment.fields.position')} value={candidate.position ?? notSet} />
        <Row title={t('projects.plants.plant')} value={candidate.plantName ?? notSet} />
        <Row
          title={t('recruitment.fields.expectedArrival')}
          value={expectedArrival ? formatDate(expectedArrival) : notSet}
        />
        {arrivedAt ? (
          <Row
            title={t('recruitment.fields.arrivedAt')}
            value={formatLocalDateTime(arrivedAt, timeZone)}
          />
        ) : (
          <Row
            title={t('recruitment.fields.stageChangedAt')}
            value={formatLocalDate(candidate.stageChangedAt, timeZone)}
          />
        )}
      </Section>
    </>
  );
}
