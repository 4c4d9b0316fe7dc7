import type { XmlPreview } from '@workforce/domain/invoices/attachments/schemas';
import { hasPayments } from '@workforce/domain/invoices/editing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenParams } from '../../../navigation/screenParams';
import { Notice } from '../../../ui/Notice';
import { formatFolio } from '../formatFolio';

type FormNoticeProps = ScreenParams['InvoiceForm'] & { preview?: XmlPreview };

/** Says why fields are locked, or what saving does. */
export function FormNotice({ invoice, creditedInvoice, preview }: FormNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  function getMessage(): string | undefined {
    if ((invoice ?? preview)?.isFromStampedXml) return t('invoices.errors.FIELD_IS_FROM_XML');
    if (preview) return t('invoices.form.unstampedXml');
    if (invoice && hasPayments(invoice)) return t('invoices.form.lockedByPayments');
    return (
      creditedInvoice &&
      t('invoices.form.creditedInvoice', {
        folio: formatFolio(creditedInvoice),
        amount: formatMoney(creditedInvoice.openAmount, creditedInvoice.currency),
      })
    );
  }

  const message = getMessage();
  return message && <Notice tone="info" message={message} />;
}
