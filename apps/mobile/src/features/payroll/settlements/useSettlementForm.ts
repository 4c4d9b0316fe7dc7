import {
  settlementFormSchema,
  type SettlementForm,
} from '@workforce/domain/payroll/settlements/schemas';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '../../../ui/form/useZodForm';

export type SettlementValues = z.input<typeof settlementFormSchema>;
export type SettlementFormReturn = UseFormReturn<SettlementValues, unknown, SettlementForm>;

export function useSettlementForm(values: SettlementValues): SettlementFormReturn {
  return useZodForm(settlementFormSchema, {
    includesServiceIndemnity: false,
    separationPayment: null,
    paidThroughDate: null,
    ...values,
  });
}
