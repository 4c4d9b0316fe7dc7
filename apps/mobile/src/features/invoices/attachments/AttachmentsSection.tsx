import {
  attachmentFormatSchema,
  type AttachmentFormat,
} from '@workforce/domain/invoices/attachments/schemas';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Section';
import { AttachmentRow } from './AttachmentRow';

interface AttachmentsSectionProps {
  invoice: Invoice;
  expectedFormats: AttachmentFormat[];
}

export function AttachmentsSection({
  invoice,
  expectedFormats,
}: AttachmentsSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('invoices.attachments.title')}>
      {attachmentFormatSchema.options.map((format) => (
        <AttachmentRow
          key={format}
          invoice={invoice}
          format={format}
          isExpected={expectedFormats.includes(format)}
        />
      ))}
    </Section>
  );
}
