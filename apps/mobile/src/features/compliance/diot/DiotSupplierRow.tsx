import { diotFigures, type DiotSupplier } from '@workforce/domain/compliance/diot/schemas';
import { FOREIGN_RFC } from '@workforce/domain/compliance/genericRfcs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountLine } from '../../../ui/AmountLine';
import { Row } from '../../../ui/layout/Row';
import { StatusChip } from '../../../ui/StatusChip';

interface DiotSupplierRowProps {
  supplier: DiotSupplier;
  onPress: () => void;
}

export function DiotSupplierRow({ supplier, onPress }: DiotSupplierRowProps): ReactNode {
  const { t } = useTranslation();
  const { name, rfc, foreignTaxId, operationType, figures, missingFields } = supplier;
  const taxId = rfc === FOREIGN_RFC ? foreignTaxId : rfc;
  const operation = t(`compliance.diot.operationTypes.${operationType}`);

  return (
    <Row title={name} subtitle={[taxId, operation].filter(Boolean).join(' · ')} onPress={onPress}>
      {diotFigures
        .filter((figure) => figures[figure] !== '0.00')
        .map((figure) => (
          <AmountLine
            key={figure}
            variant="secondary"
            label={t(`compliance.vat.figures.${figure}`)}
            amount={figures[figure]}
          />
        ))}
      {missingFields.map((field) => (
        <StatusChip
          key={field}
          tone="warning"
          icon="alert-outline"
          label={t('compliance.diot.missing', { field: t(`compliance.diot.fields.${field}`) })}
        />
      ))}
    </Row>
  );
}
