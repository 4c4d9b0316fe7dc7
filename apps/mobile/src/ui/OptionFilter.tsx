import { useState, type ReactNode } from 'react';
import { FilterChip } from './FilterChip';
import { OptionSheet, type DescribedOption } from './form/OptionSheet';

interface OptionFilterProps<Value extends string> {
  label: string;
  /** Names the first option, which removes the filter. */
  anyLabel: string;
  options: DescribedOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip with a few fixed options. */
export function OptionFilter<Value extends string>(props: OptionFilterProps<Value>): ReactNode {
  const { label, anyLabel, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={label}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | ''>
          title={label}
          options={[{ value: '', label: anyLabel }, ...options]}
          value={value ?? ''}
          onSelect={(selectedValue) => onChange(selectedValue || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
