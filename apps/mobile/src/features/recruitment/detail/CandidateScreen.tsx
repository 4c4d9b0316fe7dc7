import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { ConversionSheet } from '../conversion/ConversionSheet';
import { PhoneMatchSection } from '../conversion/PhoneMatchSection';
import { MoveSheet } from '../moves/MoveSheet';
import { NextStepButton } from '../moves/NextStepButton';
import { useCandidate } from '../queries';
import { CandidateSections } from './CandidateSections';
import { CandidateSummary } from './CandidateSummary';

export function CandidateScreen({ route, navigation }: ScreenProps<'Candidate'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ recruit: 'write' });
  const isConnected = useIsConnected();
  const [openSheet, setOpenSheet] = useState<'move' | 'conversion'>();
  const query = useCandidate(route.params.candidateId);
  const candidate = getVisibleData(query);
  const isEditable = candidate?.employeeId === null;

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <Screen
      title={t('recruitment.candidate')}
      actions={
        isEditable && (
          <>
            <IconButton
              icon="swap-horizontal"
              label={t('recruitment.moves.move')}
              isDisabled={!canWrite || !isConnected}
              onPress={() => setOpenSheet('move')}
            />
            <IconButton
              icon="pencil-outline"
              label={t('common.edit')}
              isDisabled={!canWrite}
              onPress={() => navigation.navigate('CandidateForm', { candidate })}
            />
          </>
        )
      }
      footer={
        isEditable && (
          <NextStepButton candidate={candidate} onConvert={() => setOpenSheet('conversion')} />
        )
      }
    >
      <QueryView query={query}>
        {(data) => (
          <ScrollContent onRefresh={query.refetch}>
            <CandidateSummary candidate={data} />
            <CandidateSections candidate={data} />
            {canWrite && isEditable && (
              <PhoneMatchSection phone={data.phone} candidateId={data.id} />
            )}
          </ScrollContent>
        )}
      </QueryView>
      {candidate && openSheet === 'move' && (
        <MoveSheet candidate={candidate} onClose={closeSheet} />
      )}
      {candidate && openSheet === 'conversion' && (
        <ConversionSheet candidate={candidate} onClose={closeSheet} />
      )}
    </Screen>
  );
}
