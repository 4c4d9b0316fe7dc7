import { formatCode } from '@workforce/domain/auth/schemas';
import type { IssuedActivationCode } from '@workforce/domain/members/activationCodeSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../../ui/AppText';
import { CORNER_RADIUS, spacing } from '../../../ui/theme';
import { useExpiryLabel } from './useExpiryLabel';

const QR_CODE_SIZE = 216;

export function CodeCard({ code, url, expiresAt }: IssuedActivationCode): ReactNode {
  const { t } = useTranslation();
  const expiryLabel = useExpiryLabel(expiresAt);
  return (
    <View style={styles.card}>
      {/* Black on white in both themes: some cameras do not read an inverted QR code. */}
      <View
        accessible
        role="img"
        aria-label={t('members.activationCodes.qrCode')}
        style={styles.qrCode}
      >
        <QRCode value={url} size={QR_CODE_SIZE} quietZone={spacing.xl} />
      </View>
      <AppText
        variant="figure"
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.code}
      >
        {formatCode(code)}
      </AppText>
      <AppText variant="secondary">{expiryLabel}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  qrCode: { borderRadius: CORNER_RADIUS, overflow: 'hidden', marginBottom: spacing.xs },
  code: { fontSize: 28, letterSpacing: 0.5 },
});
