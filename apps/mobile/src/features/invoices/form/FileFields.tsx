import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useAttachmentPicker } from '../attachments/useAttachmentPicker';
import type { AttachedXml, FieldGroupProps } from './formSchema';
import { PickedFileRow } from './PickedFileRow';
import { useParseXml } from './queries';

interface FileFieldsProps extends Pick<FieldGroupProps, 'form'> {
  xml: AttachedXml | undefined;
  onXmlChange: (xml: AttachedXml | undefined) => void;
}

export function FileFields({ form, xml, onXmlChange }: FileFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { generateUuid, localFiles } = useDevice();
  const { translateError } = useErrorTranslator();
  const { pickXml, pickPdf } = useAttachmentPicker();
  const parseXml = useParseXml();
  const pdf = useWatch({ control: form.control, name: 'pdf' });
  const existingInvoiceId = parseXml.data?.existingInvoiceId;

  async function attachXml(): Promise<void> {
    const file = await pickXml();
    // The notice below shows the error.
    const preview = file && (await parseXml.mutateAsync(file).catch(() => undefined));
    if (!preview || preview.existingInvoiceId) return;
    onXmlChange({ file, preview, id: generateUuid(), replacedValues: form.getValues() });
  }

  async function attachPdf(): Promise<void> {
    form.setValue('pdf', (await pickPdf()) ?? null, { shouldDirty: true });
  }

  function removePdf(): void {
    if (pdf) localFiles.deleteFile(pdf.uri);
    form.setValue('pdf', null, { shouldDirty: true });
  }

  return (
    <>
      <Section>
        <PickedFileRow
          format="xml"
          file={xml?.file}
          hint={t('invoices.form.xmlHint')}
          onPick={attachXml}
          onRemove={() => onXmlChange(undefined)}
        />
        <PickedFileRow format="pdf" file={pdf} onPick={attachPdf} onRemove={removePdf} />
      </Section>
      {parseXml.error && (
        <Notice
          tone="critical"
          message={`${parseXml.variables.name}: ${translateError(parseXml.error)}`}
        />
      )}
      {existingInvoiceId && (
        <Notice
          tone="warning"
          message={t('invoices.form.duplicate', { name: parseXml.variables?.name })}
          action={{
            label: t('invoices.form.openDuplicate'),
            onPress: () => navigation.navigate('Invoice', { invoiceId: existingInvoiceId }),
          }}
        />
      )}
    </>
  );
}
