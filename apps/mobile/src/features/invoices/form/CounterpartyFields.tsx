import type { Counterparty } from '@workforce/domain/invoices/counterparties/schemas';
import { directionSchema } from '@workforce/domain/invoices/schemas';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IdentifierField } from '../../../ui/form/IdentifierField';
import { TextField } from '../../../ui/form/TextField';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { CounterpartySheet } from '../counterparties/CounterpartySheet';
import type { FieldGroupProps } from './formSchema';
import { LockableField } from './LockableField';

/** A search fills the name and the RFC. Typing them adds a counterparty. */
export function CounterpartyFields(props: FieldGroupProps): ReactNode {
  const { form, findLockSource } = props;
  const { t } = useTranslation();
  const direction = useWatch({ control: form.control, name: 'direction' });
  const [isSearching, setIsSearching] = useState(false);

  function selectCounterparty(counterparty: Counterparty | null): void {
    form.setValue('counterpartyName', counterparty?.name ?? '', { shouldDirty: true });
    form.setValue('counterpartyRfc', counterparty?.rfc ?? '', { shouldDirty: true });
    form.clearErrors(['counterpartyName', 'counterpartyRfc']);
  }

  return (
    <>
      {!findLockSource('direction') && (
        <SegmentedControl
          options={directionSchema.options.map((value) => ({
            value,
            label: t(`invoices.form.directions.${value}`),
          }))}
          value={direction}
          onChange={(value) => form.setValue('direction', value, { shouldDirty: true })}
        />
      )}
      <Section title={t(`invoices.counterparties.${direction}.singular`)}>
        {!findLockSource('counterpartyRfc') && (
          <Row
            tone="info"
            icon="magnify"
            title={t(`invoices.counterparties.${direction}.find`)}
            onPress={() => setIsSearching(true)}
          />
        )}
        <LockableField {...props} name="counterpartyName">
          {(fieldProps) => <TextField {...fieldProps} kind="name" />}
        </LockableField>
        <LockableField {...props} name="counterpartyRfc">
          {(fieldProps) => <IdentifierField {...fieldProps} kind="rfc" />}
        </LockableField>
      </Section>
      {isSearching && (
        <CounterpartySheet
          direction={direction}
          selectedId={undefined}
          onSelect={selectCounterparty}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
