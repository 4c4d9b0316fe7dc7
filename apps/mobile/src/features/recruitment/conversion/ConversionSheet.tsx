import { useNavigation } from '@react-navigation/native';
import type { Candidate, Conversion } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Sheet } from '../../../ui/layout/Sheet';
import { QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { useInstantFormatter } from '../useInstantFormatter';
import { ConversionOptions } from './ConversionOptions';
import { useConvertCandidate, usePhoneMatches } from './queries';

interface ConversionSheetProps {
  /** In stage `arrived`. */
  candidate: Candidate;
  onClose: () => void;
}

export function ConversionSheet({ candidate, onClose }: ConversionSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const { formatLocalDate } = useInstantFormatter();
  const canReadEmployees = useHasAccess({ employees: 'read' });
  const matchesQuery = usePhoneMatches(candidate.phone);
  const convertCandidate = useConvertCandidate(candidate.id);
  const hireDate = candidate.arrivedAt && formatLocalDate(candidate.arrivedAt, candidate.timeZone);

  async function submitConversion(conversion: Conversion): Promise<void> {
    const employee = await convertCandidate.mutateAsync(conversion);
    onClose();
    if (canReadEmployees) navigation.navigate('Onboarding', { employeeId: employee.id });
    else showMessage(t('recruitment.conversion.done', { name: employee.name }));
  }

  return (
    <Sheet title={t('recruitment.moves.nextSteps.arrived')} onClose={onClose}>
      <ScrollContent>
        <AppText>{t('recruitment.conversion.summary', { name: candidate.name, hireDate })}</AppText>
        <QueryView query={matchesQuery}>
          {({ employees }) => <ConversionOptions matches={employees} onSelect={submitConversion} />}
        </QueryView>
      </ScrollContent>
    </Sheet>
  );
}
