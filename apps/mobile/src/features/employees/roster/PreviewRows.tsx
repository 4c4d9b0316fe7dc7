import { getChoiceLabel } from '@workforce/domain/employees/roster/choices';
import { rosterColumns } from '@workforce/domain/employees/roster/columns';
import type {
  FieldValue,
  PreviewField,
  PreviewRow,
} from '@workforce/domain/employees/roster/schemas';
import { formatPhone } from '@workforce/domain/phones';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter, useLanguage } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';

const summaryFields: PreviewField[] = ['hireDate', 'dailyWage'];

function useValueFormatter(): (field: PreviewField, value: FieldValue | null) => string {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const language = useLanguage();

  return (field, value) => {
    if (value === null) return t('roster.noValue');
    if (field === 'dailyWage') return formatMoney(String(value));
    if (field === 'phone') return formatPhone(String(value));
    if (field === 'hireDate' || field === 'infonavitStartDate') return formatDate(String(value));
    return getChoiceLabel(field, value, language) ?? String(value);
  };
}

/** Opens every value of the row, as the import understood it. */
export function NewEmployeeRow({ previewRow }: { previewRow: PreviewRow }): ReactNode {
  const { name, changes } = previewRow;
  const formatValue = useValueFormatter();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const summary = changes
    .filter(({ field }) => summaryFields.includes(field))
    .map(({ field, value }) => formatValue(field, value));

  return (
    <>
      <Row title={name} subtitle={summary.join(' · ')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <Section>
              {changes.map(({ field, value }) => (
                <Row
                  key={field}
                  title={rosterColumns[field][language]}
                  value={formatValue(field, value)}
                />
              ))}
            </Section>
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

export function ChangedEmployeeRow({ previewRow }: { previewRow: PreviewRow }): ReactNode {
  const formatValue = useValueFormatter();
  const language = useLanguage();
  return (
    <Row title={previewRow.name}>
      {previewRow.changes.map(({ field, previousValue, value }) => (
        <AppText key={field} variant="secondary">
          {`${rosterColumns[field][language]}: ${formatValue(field, previousValue)} → `}
          <AppText variant="secondary" tone="info">
            {formatValue(field, value)}
          </AppText>
        </AppText>
      ))}
    </Row>
  );
}
