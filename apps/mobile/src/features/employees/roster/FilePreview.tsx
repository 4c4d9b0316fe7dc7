import type { UseMutationResult } from '@tanstack/react-query';
import type { RosterImport } from '@workforce/domain/employees/roster/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isTransientError } from '../../../api/client';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { spacing, useAppTheme } from '../../../ui/theme';
import { IgnoredContentNotice } from './IgnoredContentNotice';
import { ImportPlan } from './ImportPlan';
import { IssueSection } from './IssueSection';
import type { RosterUpload } from './queries';
import { WageDateSection } from './WageDateSection';

interface FilePreviewProps {
  upload: RosterUpload;
  preview: UseMutationResult<RosterImport, Error, RosterUpload>;
}

function dependsOnWageDate({ errors, changedFields }: RosterImport): boolean {
  return errors.length > 0
    ? errors.some(({ code }) => code === 'LATER_WAGE_CHANGE')
    : changedFields.some(({ field }) => field === 'dailyWage');
}

/** The picked file, and either its errors or what importing it would do. */
export function FilePreview({ upload, preview }: FilePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { translateError } = useErrorTranslator();
  const { data: result, error } = preview;
  const retryAction = { label: t('common.retry'), onPress: () => preview.mutate(upload) };

  const wageDateSection = result &&
    (upload.wageValidFrom !== undefined || dependsOnWageDate(result)) && (
      <WageDateSection
        wageValidFrom={result.wageValidFrom}
        onChange={(wageValidFrom) => preview.mutate({ ...upload, wageValidFrom })}
      />
    );

  return (
    <ScrollContent>
      <Section>
        <Row
          icon="file-table-outline"
          title={upload.file.name}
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
          action={isTransientError(error) ? retryAction : undefined}
        />
      )}
      {result?.errorCount === 0 && <ImportPlan result={result} wageDateSection={wageDateSection} />}
      {result && result.errorCount > 0 && (
        <>
          <Notice tone="critical" message={t('roster.hasErrors', { count: result.errorCount })} />
          {wageDateSection}
          <IssueSection
            title={t('roster.errorsTitle')}
            tone="critical"
            issues={result.errors}
            totalCount={result.errorCount}
          />
          <IgnoredContentNotice report={result} />
        </>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the row's padding.
  removeButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  spinner: { flexGrow: 1 },
});
