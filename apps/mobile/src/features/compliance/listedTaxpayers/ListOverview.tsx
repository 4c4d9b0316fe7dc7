import { addDays } from '@workforce/domain/calendar';
import { OUTDATED_LIST_DAY_COUNT } from '@workforce/domain/compliance/listedTaxpayers/replacement';
import type { TaxpayerListStatus } from '@workforce/domain/compliance/listedTaxpayers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { usePendingPress } from '../../../ui/usePendingPress';
import { useToday } from '../../companies/useToday';

/** Where SAT's open data portal keeps the file. */
const LIST_URL =
  'https://wu1agsprosta001.blob.core.windows.net/agsc-publicaciones/Datos_abiertos/Documents_AGAFF/Listado_completo_69-B.csv';

/** The date of the company's list, and where to get the current one. */
export function ListOverview({ list }: TaxpayerListStatus): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const device = useDevice();
  const today = useToday();
  const { handlePress: openDownload } = usePendingPress(() => device.openUrl(LIST_URL));

  return (
    <>
      {list && addDays(list.date, OUTDATED_LIST_DAY_COUNT) < today && (
        <Notice
          tone="warning"
          message={t('listedTaxpayers.outdated', { dayCount: OUTDATED_LIST_DAY_COUNT })}
        />
      )}
      <Section footnote={t('listedTaxpayers.downloadHint')}>
        {list && <Row title={t('listedTaxpayers.listDate')} value={formatDate(list.date)} />}
        <Row
          tone="info"
          icon="open-in-new"
          title={t('listedTaxpayers.download')}
          onPress={openDownload}
        />
      </Section>
    </>
  );
}
