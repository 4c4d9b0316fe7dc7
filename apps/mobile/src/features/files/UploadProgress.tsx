import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '../../ui/AppText';
import { spacing } from '../../ui/theme';

/** `progress` is from 0 to 1. */
export function UploadProgress({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <AppText variant="caption">
        {t('files.uploading', { percent: Math.round(progress * 100) })}
      </AppText>
      <View aria-hidden>
        <ProgressBar progress={progress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.xs } });
