import type { ReactNode } from 'react';
import { Row } from '../layout/Row';
import { ScrollContent } from '../layout/ScrollContent';
import { Section } from '../layout/Section';
import { Sheet } from '../layout/Sheet';
import type { Option } from '../SegmentedControl';

export interface DescribedOption<Value extends string> extends Option<Value> {
  description?: string;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: DescribedOption<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <Section>
          {options.map((option) => (
            <Row
              key={option.value}
              title={option.label}
              subtitle={option.description}
              selection={{ role: 'radio', isSelected: option.value === value }}
              onPress={() => {
                onSelect(option.value);
                onClose();
              }}
            />
          ))}
        </Section>
      </ScrollContent>
    </Sheet>
  );
}
