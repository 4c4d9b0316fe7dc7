import { useNavigation } from '@react-navigation/native';
import type { Candidate } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/layout/Row';
import { spacing } from '../../../ui/theme';
import { CandidateStatus } from '../CandidateStatus';
import { ContactButtons } from '../ContactButtons';
import { formatPlacement } from '../formatPlacement';
import { NextStepButton } from '../moves/NextStepButton';

interface ArrivalRowProps {
  candidate: Candidate;
  onConvert: () => void;
}

export function ArrivalRow({ candidate, onConvert }: ArrivalRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Row
        title={candidate.name}
        subtitle={formatPlacement(candidate)}
        onPress={() => navigation.navigate('Candidate', { candidateId: candidate.id })}
      >
        <CandidateStatus candidate={candidate} />
      </Row>
      <View style={styles.actions}>
        <View style={styles.nextStep}>
          <NextStepButton candidate={candidate} variant="tonal" onConvert={onConvert} />
        </View>
        <ContactButtons candidate={candidate} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.md,
  },
  nextStep: { flex: 1, marginRight: spacing.xs },
});
