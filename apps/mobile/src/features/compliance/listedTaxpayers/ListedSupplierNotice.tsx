import type { ListedStatus } from '@workforce/domain/compliance/listedStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';

interface ListedSupplierNoticeProps {
  status: ListedStatus | null;
  supplierName: string;
}

/** Renders nothing for a supplier who is not on SAT's 69-B list. */
export function ListedSupplierNotice({
  status,
  supplierName,
}: ListedSupplierNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!status) return null;
  return (
    <Notice
      tone={status === 'definitive' ? 'critical' : 'warning'}
      message={t(`listedTaxpayers.notices.${status}`, { supplierName })}
    />
  );
}
