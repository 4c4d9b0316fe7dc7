import type { InvoiceFields } from '@workforce/domain/invoices/inputSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/layout/Row';

export type DescriptiveField =
  | 'counterpartyName'
  | 'counterpartyRfc'
  | 'uuid'
  | 'folio'
  | 'description'
  | 'issueDate'
  | 'dueDate'
  | 'paymentMethod'
  | 'currency'
  | 'exchangeRate';

const wideFields: DescriptiveField[] = ['counterpartyName', 'uuid', 'description'];

interface FieldRowProps {
  invoice: InvoiceFields;
  name: DescriptiveField;
}

/** One field of an invoice, as selectable text. */
export function FieldRow({ invoice, name }: FieldRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const title = t(`invoices.fields.${name}`);
  const value = invoice[name];

  if (value === null) return <Row title={title} value={t('invoices.noValue')} />;
  if (name === 'issueDate' || name === 'dueDate')
    return <Row title={title} value={formatDate(value)} />;
  if (!wideFields.includes(name)) return <Row title={title} value={value} />;
  return (
    <Row title={title}>
      <AppText variant="secondary" selectable>
        {value}
      </AppText>
    </Row>
  );
}
