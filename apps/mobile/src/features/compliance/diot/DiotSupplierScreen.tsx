import {
  borderRegionSchema,
  diotFigures,
  diotSettingsSchema,
} from '@workforce/domain/compliance/diot/schemas';
import { getThirdPartyType } from '@workforce/domain/compliance/diot/suppliers';
import { FOREIGN_RFC } from '@workforce/domain/compliance/genericRfcs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { SelectField } from '../../../ui/form/SelectField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useMonthName } from '../useMonthName';
import { FigureSection } from '../vat/FigureSection';
import { ForeignSupplierFields } from './ForeignSupplierFields';
import { useChangeDiotSettings } from './queries';

export function DiotSupplierScreen({ route }: ScreenProps<'DiotSupplier'>): ReactNode {
  const { month, supplier } = route.params;
  const { t } = useTranslation();
  const monthName = useMonthName(month);
  const canWrite = useHasAccess({ invoices: 'write' });
  const changeSettings = useChangeDiotSettings(supplier.id);
  const form = useZodForm(diotSettingsSchema, supplier);
  const isForeign = supplier.rfc === FOREIGN_RFC;

  return (
    <FormScreen
      title={supplier.name}
      subtitle={supplier.rfc}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={(settings) => changeSettings.mutateAsync(getChangedFields(supplier, settings))}
    >
      <Section footnote={t('compliance.diot.settingsHint')}>
        <SelectField
          form={form}
          name="operationType"
          label={t('compliance.diot.fields.operationType')}
          options={getThirdPartyType(supplier.rfc).operationTypes.map((value) => ({
            value,
            label: `${value} · ${t(`compliance.diot.operationTypes.${value}`)}`,
          }))}
        />
        {!isForeign && (
          <SelectField
            form={form}
            name="borderRegion"
            label={t('compliance.diot.fields.borderRegion')}
            hint={t('compliance.diot.borderRegionHint')}
            options={borderRegionSchema.options.map((value) => ({
              value,
              label: t(`compliance.diot.borderRegions.${value}`),
            }))}
          />
        )}
      </Section>
      {isForeign && <ForeignSupplierFields form={form} />}
      <FigureSection
        title={monthName}
        names={diotFigures}
        month={month}
        counterpartyKey={supplier.key}
        figures={supplier.figures}
      />
    </FormScreen>
  );
}
