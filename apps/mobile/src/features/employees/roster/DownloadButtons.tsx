import type { RosterExportQuery } from '@workforce/domain/employees/roster/schemas';
import {
  spreadsheetFormats,
  spreadsheetMimeTypes,
  type SpreadsheetFormat,
} from '@workforce/domain/spreadsheets/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device/device';
import { useLanguage } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { spacing } from '../../../ui/theme';
import { useToday } from '../../companies/useToday';

interface DownloadButtonsProps {
  hint: string;
  /** The date and the extension are added to it. */
  fileName: string;
  fetchFile: (query: RosterExportQuery) => Promise<ArrayBuffer>;
}

/** A button for each spreadsheet format, which opens the share sheet. */
export function DownloadButtons({ hint, fileName, fetchFile }: DownloadButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const today = useToday();
  const language = useLanguage();

  async function shareFile(format: SpreadsheetFormat): Promise<void> {
    await files.shareFile({
      name: `${fileName}-${today}.${format}`,
      mimeType: spreadsheetMimeTypes[format],
      bytes: new Uint8Array(await fetchFile({ format, language })),
    });
  }

  return (
    <View style={styles.content}>
      <AppText variant="secondary">{hint}</AppText>
      <View style={styles.buttons}>
        {spreadsheetFormats.map((format) => (
          <View key={format} style={styles.button}>
            <Button
              variant="tonal"
              icon="tray-arrow-down"
              label={t(`roster.export.${format}`)}
              requiresConnection
              onPress={() => shareFile(format)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
