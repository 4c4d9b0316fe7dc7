import { useNavigation } from '@react-navigation/native';
import type { Filing } from '@workforce/domain/compliance/calendar/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { FileStatusLine } from '../../../files/FileStatusLine';
import { useUpload } from '../../../files/uploadContext';

export function FilingSection({ filing }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const record = { ...filing, entity: 'taxFilings' } as const;
  const upload = useUpload(record);
  const { kind, periodStart, filedDate, amount, reference, authorName, fileKey } = filing;

  return (
    <Section title={t('taxCalendar.filing.title')}>
      <Row title={t('taxCalendar.filing.date')} value={formatDate(filedDate)} />
      {amount && <Row title={t('taxCalendar.filing.amount')} value={formatMoney(amount)} />}
      {reference && <Row title={t('taxCalendar.filing.reference')} value={reference} />}
      {authorName && <Row title={t('taxCalendar.filing.author')} value={authorName} />}
      {(fileKey || upload) && (
        <>
          <Row
            icon="file-check-outline"
            title={t('taxCalendar.filing.receipt')}
            onPress={() => navigation.navigate('FilingReceipt', { kind, periodStart })}
          />
          <FileStatusLine record={record} action={null} />
        </>
      )}
    </Section>
  );
}
