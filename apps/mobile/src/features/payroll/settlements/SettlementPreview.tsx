import type { LocalDate } from '@workforce/domain/calendar';
import { moneySchema } from '@workforce/domain/money';
import { settlementFormSchema } from '@workforce/domain/payroll/settlements/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useFormatter } from '../../../i18n/useFormatter';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/query/QueryView';
import { ItemSections } from '../lines/ItemSections';
import { NetCard } from '../lines/NetCard';
import { OptionsSection } from './OptionsSection';
import { PaidThroughField } from './PaidThroughField';
import { useSettlementPreview } from './queries';
import type { SettlementFormReturn } from './useSettlementForm';

const TYPING_DELAY_MS = 400;

interface SettlementPreviewProps {
  form: SettlementFormReturn;
  employeeId: string;
  terminationDate: LocalDate;
  title?: string;
}

/** The options of a settlement that is not stored yet, and the amounts that follow from them. */
export function SettlementPreview(props: SettlementPreviewProps): ReactNode {
  const { form, employeeId, terminationDate, title } = props;
  const { t } = useTranslation();
  const { formatDateRange, formatMoney } = useFormatter();
  const values = useWatch({ control: form.control });
  const [typedAmount] = useDebounce(values.separationPayment, TYPING_DELAY_MS);
  // An amount that is half typed is left out until it is valid.
  const separationPayment = moneySchema.safeParse(typedAmount).data ?? null;
  const options = settlementFormSchema.parse({ ...values, separationPayment });
  const query = useSettlementPreview(employeeId, { ...options, terminationDate });
  const assumedDate = query.data?.paidThroughDate;

  return (
    <>
      <OptionsSection form={form} title={title}>
        {assumedDate && <PaidThroughField form={form} assumedDate={assumedDate} />}
      </OptionsSection>
      <QueryView query={{ ...query, data: query.isPlaceholderData ? undefined : query.data }}>
        {({ line, wageStartDate }) => (
          <>
            <NetCard
              line={line}
              caption={
                wageStartDate
                  ? t('payrollSettlements.includesWages', {
                      dates: formatDateRange(wageStartDate, terminationDate),
                    })
                  : t('payrollSettlements.includesNoWages')
              }
            />
            {Number(line.shortfall) > 0 && (
              <Notice
                tone="warning"
                message={t('payrollSettlements.shortfall', { amount: formatMoney(line.shortfall) })}
              />
            )}
            <ItemSections line={line} />
          </>
        )}
      </QueryView>
    </>
  );
}
