import { useNavigation } from '@react-navigation/native';
import { findAdjustedTimes } from '@workforce/domain/attendance/corrections/adjustedTimes';
import type { ListedCorrectionRequest } from '@workforce/domain/attendance/corrections/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { spacing } from '../../../ui/theme';
import { useApproveCorrections } from './queries';

interface DecisionButtonsProps {
  requests: ListedCorrectionRequest[];
  onApproved: () => void;
}

export function DecisionButtons({ requests, onApproved }: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, showMessage } = useFeedback();
  const approveCorrections = useApproveCorrections();
  const ids = requests.map(({ id }) => id);
  const values = { count: ids.length, name: requests[0]?.employeeName ?? '' };

  async function approveSelection(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('corrections.approveTitle', values),
      message: t('corrections.approveMessage'),
      confirmLabel: t('corrections.approve'),
    });
    if (!isConfirmed) return;
    await approveCorrections.mutateAsync({ ids });
    onApproved();
    showMessage(t('corrections.approved', values));
  }

  return (
    <View style={styles.buttons}>
      <View style={styles.button}>
        <Button
          variant="tonal"
          label={t('corrections.reject')}
          isDestructive
          isDisabled={ids.length === 0}
          requiresConnection
          onPress={() =>
            navigation.navigate('RejectCorrections', { ids, employeeName: values.name })
          }
        />
      </View>
      <View style={styles.button}>
        <Button
          label={ids.length > 1 ? t('corrections.approveCount', values) : t('corrections.approve')}
          isDisabled={ids.length === 0 || !requests.every(findAdjustedTimes)}
          requiresConnection
          onPress={approveSelection}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
