import { manualConcepts } from '@workforce/domain/payroll/entries/conceptRules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { DownloadButtons } from '../../../employees/roster/DownloadButtons';
import { ImportScreen } from '../../imports/ImportScreen';
import { EntryImportPlan } from './EntryImportPlan';
import { useEntryFiles } from './queries';

export function EntryImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { sendFile, fetchTemplate, fetchActiveEntries } = useEntryFiles();
  return (
    <ImportScreen
      title={t('roster.title')}
      sendFile={sendFile}
      renderPlan={(result) => <EntryImportPlan result={result} />}
    >
      <Section title={t('payrollImports.template')} footnote={t('roster.overview.previewHint')}>
        <DownloadButtons
          hint={t('payrollEntries.import.templateHint')}
          fileName={t('payrollEntries.import.templateName')}
          fetchFile={fetchTemplate}
        />
      </Section>
      <Section title={t('payrollEntries.import.export')}>
        <DownloadButtons
          hint={t('payrollEntries.import.exportHint')}
          fileName={t('payrollEntries.import.exportName')}
          fetchFile={fetchActiveEntries}
        />
      </Section>
      <Section>
        <Row
          title={t('payrollEntries.import.concepts')}
          subtitle={manualConcepts.map((concept) => t(`payroll.concepts.${concept}`)).join(' · ')}
        />
      </Section>
    </ImportScreen>
  );
}
