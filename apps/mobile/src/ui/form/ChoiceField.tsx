import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { useAppTheme } from '../theme';
import type { FieldProps } from './field';
import { FieldMessage } from './FieldMessage';

interface ChoiceFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  options: { value: string | boolean; label: string; description: string }[];
}

/** A section with every option in view, for a choice whose consequences the user must compare. */
export function ChoiceField<Input extends FieldValues, Output>(
  props: ChoiceFieldProps<Input, Output>,
): ReactNode {
  const { colors } = useAppTheme();
  const { field, fieldState } = useController({ control: props.form.control, name: props.name });
  return (
    <View role="radiogroup">
      <Section title={props.label}>
        {props.options.map(({ value, label, description }) => (
          <Row
            key={label}
            title={label}
            subtitle={description}
            trailing={
              value !== field.value && (
                <Icon source="radiobox-blank" size={24} color={colors.outline} />
              )
            }
            selection={{ role: 'radio', isSelected: value === field.value }}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Section>
      <FieldMessage error={fieldState.error?.message} hint={props.hint} />
    </View>
  );
}
