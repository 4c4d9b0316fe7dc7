import { calculateTermEnd } from '@workforce/domain/employees/contracts/renewal';
import { contractKinds, type ContractTerms } from '@workforce/domain/employees/contracts/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../ui/form/DateField';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import type { ContractForm } from './contractForm';

const USUAL_MONTH_COUNTS = [1, 3, 6];

interface ContractTermFieldsProps {
  form: ContractForm;
  /** Whether an indefinite contract can be given a last day. */
  canEndIndefinite: boolean;
}

export function ContractTermFields({ form, canEndIndefinite }: ContractTermFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [kind, start, end] = useWatch({ control: form.control, name: ['kind', 'start', 'end'] });
  const isFixed = kind === 'fixed';

  function setEnd(date: string | null): void {
    form.setValue('end', date, { shouldDirty: true, shouldValidate: true });
  }

  function setKind(newKind: ContractTerms['kind']): void {
    form.setValue('kind', newKind, { shouldDirty: true });
    if (isFixed && newKind === 'indefinite') setEnd(null);
  }

  return (
    <>
      <SegmentedControl
        label={t('contracts.kind')}
        options={contractKinds.map((value) => ({ value, label: t(`contracts.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Section>
        <DateField form={form} name="start" label={t('contracts.start')} />
        {(isFixed || canEndIndefinite) && (
          <DateField
            form={form}
            name="end"
            label={t('contracts.end')}
            hint={isFixed ? undefined : t('contracts.optionalEndHint')}
          />
        )}
        {!isFixed && end && (
          <Row tone="info" title={t('contracts.removeEnd')} onPress={() => setEnd(null)} />
        )}
      </Section>
      {isFixed && (
        <SegmentedControl
          label={t('contracts.length')}
          options={USUAL_MONTH_COUNTS.map((months) => ({
            value: calculateTermEnd(start, { months }),
            label: t('contracts.months', { count: months }),
          }))}
          value={end ?? ''}
          onChange={setEnd}
        />
      )}
    </>
  );
}
