import type { Candidate } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Avatar } from '../../../ui/Avatar';
import { spacing } from '../../../ui/theme';
import { ExpectedArrivalChip } from '../arrivals/ExpectedArrivalChip';
import { StageChip } from '../StageChip';

export function CandidateSummary({ candidate }: { candidate: Candidate }): ReactNode {
  return (
    <View style={styles.summary}>
      <Avatar name={candidate.name} size={64} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" selectable>
          {candidate.name}
        </AppText>
        <View style={styles.chips}>
          <StageChip stage={candidate.stage} />
          <ExpectedArrivalChip candidate={candidate} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
