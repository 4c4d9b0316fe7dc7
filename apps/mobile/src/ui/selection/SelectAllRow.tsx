import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import type { Selection } from './useSelection';

interface SelectAllRowProps {
  selection: Selection;
  /** "Select all" by default. */
  title?: string;
  subtitle?: string;
}

/** For the header of a list of `SelectableRow`s. */
export function SelectAllRow({ selection, title, subtitle }: SelectAllRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section>
      <Row
        title={title ?? t('employees.selection.selectAll')}
        subtitle={subtitle}
        selection={{ role: 'checkbox', isSelected: selection.isAll }}
        onPress={selection.toggleAll}
      />
    </Section>
  );
}
