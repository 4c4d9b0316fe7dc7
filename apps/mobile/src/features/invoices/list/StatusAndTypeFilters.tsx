import { invoiceTypeSchema } from '@workforce/domain/invoices/schemas';
import { invoiceStatuses } from '@workforce/domain/invoices/statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionFilter } from '../../../ui/OptionFilter';
import type { FilterProps } from './InvoiceFilterBar';

export function StatusAndTypeFilters({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { status, isOpen, ...filterWithoutStatus } = filter;
  return (
    <>
      <OptionFilter
        label={t('invoices.list.status')}
        anyLabel={t('invoices.list.anyStatus')}
        options={[
          {
            value: 'open',
            label: t('invoices.list.open'),
            description: t('invoices.list.openHint'),
          },
          ...invoiceStatuses.map((value) => ({ value, label: t(`invoices.statuses.${value}`) })),
        ]}
        value={isOpen ? 'open' : status}
        onChange={(value) =>
          onChange({
            ...filterWithoutStatus,
            ...(value === 'open' ? { isOpen: true } : { status: value }),
          })
        }
      />
      <OptionFilter
        label={t('invoices.list.type')}
        anyLabel={t('invoices.list.anyType')}
        options={invoiceTypeSchema.options.map((value) => ({
          value,
          label: t(`invoices.list.types.${value}`),
        }))}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </>
  );
}
