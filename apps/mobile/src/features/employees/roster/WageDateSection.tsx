import type { LocalDate } from '@workforce/domain/calendar';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../ui/form/DateField';
import { Section } from '../../../ui/layout/Section';

interface WageDateSectionProps {
  wageValidFrom: LocalDate;
  onChange: (wageValidFrom: LocalDate) => void;
}

export function WageDateSection({ wageValidFrom, onChange }: WageDateSectionProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { wageValidFrom } });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (values.wageValidFrom !== wageValidFrom) onChange(values.wageValidFrom);
        },
      }),
    [form, wageValidFrom, onChange],
  );

  return (
    <Section footnote={t('roster.wageValidFromHint')}>
      <DateField form={form} name="wageValidFrom" label={t('roster.wageValidFrom')} />
    </Section>
  );
}
