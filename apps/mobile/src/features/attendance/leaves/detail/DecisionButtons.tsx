import { useNavigation } from '@react-navigation/native';
import { canDecideLeave } from '@workforce/domain/attendance/leaves/rules';
import type { Leave } from '@workforce/domain/attendance/leaves/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../ui/Button';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { spacing } from '../../../../ui/theme';
import { useCompany } from '../../../companies/companyContext';
import { useApproveLeaves } from '../queries';

export function DecisionButtons({ leave }: { leave: Leave }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const isDisabled = !canDecideLeave(useCompany(), leave.employeeId);
  const approveLeaves = useApproveLeaves();

  async function approveLeave(): Promise<void> {
    await approveLeaves.mutateAsync([leave.id]);
    showMessage(t('leaves.requests.approved', { count: 1 }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={styles.buttons}>
      <View style={styles.button}>
        <Button
          variant="tonal"
          label={t('leaves.reject')}
          isDestructive
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('LeaveReasonForm', { leave, action: 'reject' })}
        />
      </View>
      <View style={styles.button}>
        <Button
          label={t('leaves.approve')}
          isDisabled={isDisabled}
          requiresConnection
          onPress={approveLeave}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
