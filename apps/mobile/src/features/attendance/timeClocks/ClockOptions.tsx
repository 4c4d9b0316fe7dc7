import {
  clockDirections,
  dateOrders,
  otherNameChoices,
  type ClockImportOptions,
  type ClockReport,
} from '@workforce/domain/attendance/timeClocks/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DatePicker } from '../../../ui/form/DatePicker';
import { OptionSheet, type DescribedOption } from '../../../ui/form/OptionSheet';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';

const choiceValues = {
  dateOrder: dateOrders,
  direction: clockDirections,
  otherNames: otherNameChoices,
};
type ChoiceName = keyof typeof choiceValues;

export interface ClockOptionProps {
  report: ClockReport;
  options: ClockImportOptions;
  onChange: (changes: Partial<ClockImportOptions>) => void;
}

interface ChoiceProps extends Pick<ClockOptionProps, 'onChange'> {
  name: ChoiceName;
}

function useChoices(name: ChoiceName): DescribedOption<string>[] {
  const { t } = useTranslation();
  return choiceValues[name].map((value) => ({
    value,
    label: t(`timeClocks.choices.${value}.label`),
    description: t(`timeClocks.choices.${value}.description`),
  }));
}

/** Asks for an option that the file does not determine. */
export function RequiredOption({
  name,
  onChange,
}: ChoiceProps & { name: NonNullable<ClockReport['requiredOption']> }): ReactNode {
  const { t } = useTranslation();
  const choices = useChoices(name);
  return (
    <>
      <Notice tone="warning" message={t(`timeClocks.questions.${name}`)} />
      <Section>
        {choices.map(({ value, label, description }) => (
          <Row
            key={value}
            title={label}
            subtitle={description}
            onPress={() => onChange({ [name]: value })}
          />
        ))}
      </Section>
    </>
  );
}

function ChoiceRow({ name, value, onChange }: ChoiceProps & { value: string }): ReactNode {
  const { t } = useTranslation();
  const choices = useChoices(name);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`timeClocks.options.${name}`);
  return (
    <>
      <Row
        title={title}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={choices}
          value={value}
          onSelect={(selectedValue) => onChange({ [name]: selectedValue })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** How the file is read. A change makes a new preview. */
export function ClockOptions({ report, options, onChange }: ClockOptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const startDate = options.startDate ?? report.fileRange?.startDate;
  const dateLabel = t('timeClocks.options.startDate');

  return (
    <>
      <Section title={t('timeClocks.options.title')}>
        {startDate && (
          <Row
            title={dateLabel}
            value={formatDate(startDate)}
            onPress={() => setIsChoosingDate(true)}
          />
        )}
        <ChoiceRow name="direction" value={options.direction ?? 'both'} onChange={onChange} />
        {report.dateOrder && (
          <ChoiceRow name="dateOrder" value={report.dateOrder} onChange={onChange} />
        )}
        {report.otherNameUsers.totalCount > 0 && (
          <ChoiceRow
            name="otherNames"
            value={options.otherNames ?? 'include'}
            onChange={onChange}
          />
        )}
      </Section>
      {isChoosingDate && (
        <DatePicker
          label={dateLabel}
          // A file may hold years, and the first date to import is then near its end.
          value={options.startDate ?? report.fileRange?.endDate}
          maximumDate={report.fileRange?.endDate}
          onSelect={(date) => onChange({ startDate: date })}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </>
  );
}
