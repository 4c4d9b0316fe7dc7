import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { DownloadButtons } from './DownloadButtons';
import { useExportRoster } from './queries';

/** The screen before a file is picked: what an import needs, and the export. */
export function RosterOverview({ canImport }: { canImport: boolean }): ReactNode {
  const { t } = useTranslation();
  const exportRoster = useExportRoster();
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
        <DownloadButtons
          hint={t('roster.export.hint')}
          fileName={t('roster.export.fileName')}
          fetchFile={exportRoster.mutateAsync}
        />
      </Section>
    </ScrollContent>
  );
}
