import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { spacing } from '../theme';
import type { Confirmation } from './feedbackContext';

export interface ConfirmationRequest extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  resolve,
}: ConfirmationRequest): ReactNode {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  return (
    <Dialog visible testID="confirmation" onDismiss={() => resolve(false)}>
      <Dialog.Title>{title}</Dialog.Title>
      <Dialog.Content>
        {/* A long message in large text must not push the buttons off the screen. */}
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight: windowHeight * 0.45 }}>
          <AppText tone="neutral">{message}</AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            isDestructive={isDestructive}
            onPress={() => resolve(true)}
          />
          <Button label={t('common.cancel')} variant="text" onPress={() => resolve(false)} />
        </View>
      </Dialog.Content>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, marginTop: spacing.xl, marginBottom: -spacing.md },
});
