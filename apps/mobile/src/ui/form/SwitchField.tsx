import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import { Row } from '../layout/Row';
import type { FieldProps } from './field';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target: the native switch alone is under 48 dp. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <TouchableRipple
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
    >
      <Row
        title={label}
        subtitle={hint}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={value} />
          </View>
        }
      />
    </TouchableRipple>
  );
}

/** The form value is a boolean. */
export function SwitchField<Input extends FieldValues, Output>({
  form,
  name,
  ...texts
}: FieldProps<Input, Output>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow {...texts} value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
