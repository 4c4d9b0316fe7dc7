import { conceptRules, manualConcepts } from '@workforce/domain/payroll/entries/conceptRules';
import { getItemKind } from '@workforce/domain/payroll/items/concepts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../../ui/form/PickerField';
import { Row } from '../../../../ui/layout/Row';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { Sheet } from '../../../../ui/layout/Sheet';
import { setEntryKind, type EntryForm } from './entryForm';

const conceptGroups = [
  ['earnings', manualConcepts.filter((concept) => getItemKind(concept) !== 'deduction')],
  ['deductions', manualConcepts.filter((concept) => getItemKind(concept) === 'deduction')],
] as const;

export function ConceptField({ form }: { form: EntryForm }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'concept' });
  const label = t('payrollEntries.concept');
  return (
    <PickerField
      label={label}
      valueLabel={t(`payroll.concepts.${field.value}`)}
      hint={t(`payrollEntries.conceptHints.${field.value}`)}
      renderPicker={(closePicker) => (
        <Sheet title={label} onClose={closePicker}>
          <ScrollContent>
            {conceptGroups.map(([groupName, concepts]) => (
              <Section key={groupName} title={t(`payrollEntries.form.${groupName}`)}>
                {concepts.map((concept) => (
                  <Row
                    key={concept}
                    title={t(`payroll.concepts.${concept}`)}
                    selection={{ role: 'radio', isSelected: concept === field.value }}
                    onPress={() => {
                      setEntryKind(form, concept, conceptRules[concept].recurrences[0]);
                      closePicker();
                    }}
                  />
                ))}
              </Section>
            ))}
          </ScrollContent>
        </Sheet>
      )}
    />
  );
}
