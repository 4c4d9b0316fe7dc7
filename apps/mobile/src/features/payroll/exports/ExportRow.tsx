import type { ExportName, ExportPart } from '@workforce/domain/payroll/exports/parts';
import { isFinalStatus, type PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../../ui/layout/Row';
import { useAppTheme } from '../../../ui/theme';
import { usePendingPress } from '../../../ui/usePendingPress';
import { useCompany } from '../../companies/companyContext';
import { useShareFile } from '../../files/viewing/useShareFile';
import { ExportProgress } from './ExportProgress';
import { useFetchExportUrl } from './queries';

const files = {
  register: { prefix: 'nomina', extension: 'xlsx', icon: 'table' },
  payslips: { prefix: 'recibos', extension: 'pdf', icon: 'receipt-text-outline' },
} as const;

interface ExportRowProps {
  period: PayrollPeriod;
  name: ExportName;
  part: ExportPart;
}

/** Makes the file on the server, and opens the share sheet with it. */
export function ExportRow({ period, name, part }: ExportRowProps): ReactNode {
  const { prefix, extension, icon } = files[name];
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { rfc } = useCompany();
  const isSplit = part.partCount > 1;
  const isFinal = isFinalStatus(period.status);
  const nameParts = [
    prefix,
    rfc,
    period.start,
    period.end,
    isSplit && `parte-${part.number}`,
    !isFinal && 'sin-aprobar',
  ];
  const { isPending, handlePress } = usePendingPress(
    useShareFile({
      title: nameParts.filter(Boolean).join('-'),
      extension,
      fetchDownloadUrl: useFetchExportUrl(period.id, name, part),
    }),
  );
  const details = [
    isSplit && t('payroll.exports.part', { replace: part }),
    t('payroll.exports.lineCount', { count: part.lineCount }),
    !isFinal && t('payroll.exports.notApproved'),
  ];

  return (
    <Row
      icon={icon}
      title={t(`payroll.exports.${name}`)}
      subtitle={isPending ? undefined : details.filter(Boolean).join(' · ')}
      trailing={isPending && <ActivityIndicator color={colors.primary} />}
      onPress={() => void handlePress()}
    >
      {isPending && <ExportProgress periodId={period.id} name={name} part={part} />}
    </Row>
  );
}
