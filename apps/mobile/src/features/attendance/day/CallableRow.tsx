import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useDevice } from '../../../device/device';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { spacing } from '../../../ui/theme';

interface CallableRowProps {
  name: string;
  subtitle?: string;
  /** Null hides the call button. */
  phone: string | null;
  onPress: () => void;
  children?: ReactNode;
}

/** The call button is beside the row and not inside it, where VoiceOver could not reach it. */
export function CallableRow(props: CallableRowProps): ReactNode {
  const { name, subtitle, phone, onPress, children } = props;
  const { t } = useTranslation();
  const device = useDevice();
  const { showMessage } = useFeedback();

  function callEmployee(): void {
    device.openUrl(`tel:${phone}`).catch(() => showMessage(t('recruitment.contact.unavailable')));
  }

  return (
    <View style={styles.container}>
      <TouchableRipple role="button" style={styles.row} onPress={() => onPress()}>
        <Row title={name} subtitle={subtitle}>
          {children}
        </Row>
      </TouchableRipple>
      {phone && (
        <View style={styles.button}>
          <IconButton
            icon="phone"
            label={t('recruitment.contact.call', { name })}
            onPress={callEmployee}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  button: { marginRight: spacing.xs },
});
