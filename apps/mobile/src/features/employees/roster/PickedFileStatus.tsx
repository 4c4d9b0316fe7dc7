import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isTransientError } from '../../../api/client';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { spacing, useAppTheme } from '../../../ui/theme';

interface PickedFileStatusProps {
  fileName: string;
  preview: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
  onRetry: () => void;
}

/** The name of a picked spreadsheet, and the progress or failure of its preview. */
export function PickedFileStatus({ fileName, preview, onRetry }: PickedFileStatusProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { translateError } = useErrorTranslator();
  const { error } = preview;
  return (
    <>
      <Section>
        <Row
          icon="file-table-outline"
          title={fileName}
          trailing={
            <View style={styles.removeButton}>
              <IconButton icon="close" label={t('roster.removeFile')} onPress={preview.reset} />
            </View>
          }
        />
      </Section>
      {preview.isPending && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      )}
      {error && (
        <Notice
          tone="critical"
          message={translateError(error)}
          action={
            isTransientError(error) ? { label: t('common.retry'), onPress: onRetry } : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the row's padding.
  removeButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  spinner: { flexGrow: 1 },
});
