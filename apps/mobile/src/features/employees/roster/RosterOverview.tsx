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
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { spacing } from '../../../ui/theme';
import { useToday } from '../../companies/useToday';
import { useExportRoster } from './queries';

/** The screen before a file is picked: what an import needs, and the export. */
export function RosterOverview({ canImport }: { canImport: boolean }): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const today = useToday();
  const language = useLanguage();
  const exportRoster = useExportRoster();

  async function shareRoster(format: SpreadsheetFormat): Promise<void> {
    const content = await exportRoster.mutateAsync({ format, language });
    await files.shareFile({
      name: `${t('roster.export.fileName')}-${today}.${format}`,
      mimeType: spreadsheetMimeTypes[format],
      bytes: new Uint8Array(content),
    });
  }

  return (
    <ScrollContent>
      {!canImport && <Notice tone="neutral" message={t('common.readOnly')} />}
      <Section title={t('roster.overview.title')} footnote={t('roster.overview.previewHint')}>
        <Row
          icon="account-plus-outline"
          title={t('roster.overview.add')}
          subtitle={t('roster.overview.addHint')}
        />
        <Row
          icon="account-edit-outline"
          title={t('roster.overview.update')}
          subtitle={t('roster.overview.updateHint')}
        />
      </Section>
      <Section title={t('roster.export.title')}>
        <View style={styles.export}>
          <AppText variant="secondary">{t('roster.export.hint')}</AppText>
          <View style={styles.buttons}>
            {spreadsheetFormats.map((format) => (
              <View key={format} style={styles.button}>
                <Button
                  variant="tonal"
                  icon="tray-arrow-down"
                  label={t(`roster.export.${format}`)}
                  requiresConnection
                  onPress={() => shareRoster(format)}
                />
              </View>
            ))}
          </View>
        </View>
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  export: { gap: spacing.md, padding: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
