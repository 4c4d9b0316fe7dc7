import { useNavigation } from '@react-navigation/native';
import { treasuryReadRule } from '@workforce/domain/treasury/accountSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import type { IconName } from '../../../ui/theme';
import { useHasAccess } from '../../companies/companyContext';
import type { ExportRequest } from './useShareExport';

function ReportRow({
  report,
  icon,
}: {
  report: ExportRequest['report'];
  icon: IconName;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={icon}
      title={t(`compliance.exports.reports.${report}`)}
      onPress={() => navigation.navigate('ExportForm', { report })}
    />
  );
}

export function ExportsSection(): ReactNode {
  const { t } = useTranslation();
  const canReadTransactions = useHasAccess(treasuryReadRule);
  return (
    <Section title={t('compliance.exports.title')}>
      <ReportRow report="invoices" icon="file-document-outline" />
      <ReportRow report="aging" icon="timer-sand" />
      {canReadTransactions && <ReportRow report="transactions" icon="bank-outline" />}
    </Section>
  );
}
