import { infonavitCreditTypes } from '@workforce/domain/employees/infonavitCredit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../ui/form/DateField';
import { SelectField } from '../../../ui/form/SelectField';
import { SwitchRow } from '../../../ui/form/SwitchField';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useToday } from '../../companies/useToday';
import type { EmployeeForm } from './formValues';

export function InfonavitCreditFields({ form }: { form: EmployeeForm }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [creditNumber, creditType] = useWatch({
    control: form.control,
    name: ['infonavitCredit', 'infonavitCreditType'],
  });

  function setWithholding(isWithheld: boolean): void {
    const options = { shouldDirty: true };
    form.setValue('infonavitCreditType', isWithheld ? 'fixedFee' : null, options);
    form.setValue('infonavitCreditValue', null, options);
    form.setValue('infonavitStartDate', isWithheld ? today : null, options);
    form.clearErrors(['infonavitCredit', 'infonavitCreditValue']);
  }

  return (
    <>
      <Section title={t('employees.infonavit.title')}>
        <TextField
          form={form}
          name="infonavitCredit"
          kind="digits"
          isNullable
          label={t('employees.infonavit.number')}
        />
        <SwitchRow
          label={t('employees.infonavit.withhold')}
          value={creditType !== null}
          onChange={setWithholding}
        />
      </Section>
      {creditType && (
        <Section footnote={t('employees.infonavit.noticeHint')}>
          <SelectField
            form={form}
            name="infonavitCreditType"
            label={t('employees.infonavit.type')}
            options={infonavitCreditTypes.map((value) => ({
              value,
              label: t(`employees.infonavit.types.${value}`),
            }))}
          />
          <TextField
            form={form}
            name="infonavitCreditValue"
            kind="decimal"
            isNullable
            unit={t(`employees.infonavit.units.${creditType}`)}
            label={t('employees.infonavit.value')}
          />
          <DateField
            form={form}
            name="infonavitStartDate"
            label={t('employees.infonavit.startDate')}
          />
        </Section>
      )}
      {creditNumber && !creditType && (
        <Notice tone="warning" message={t('employees.infonavit.notWithheld')} />
      )}
    </>
  );
}
