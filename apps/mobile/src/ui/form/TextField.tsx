import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAppTheme } from '../theme';
import type { FieldProps } from './field';
import { FieldMessage } from './FieldMessage';
import { normalizeDecimal } from './normalizeDecimal';

const keyboardProps = {
  text: { autoCapitalize: 'sentences' },
  note: { autoCapitalize: 'sentences', multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { inputMode: 'numeric' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  username: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'username',
  },
  password: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'current-password' },
  newPassword: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;
type TextKind = keyof typeof keyboardProps;

export interface TextFieldProps<Input extends FieldValues, Output> extends FieldProps<
  Input,
  Output
> {
  /** Chooses the keyboard. The form value is a number for `integer`, and a string otherwise. */
  kind?: TextKind;
  /** Makes the form value null while the field is empty. */
  isNullable?: boolean;
  /** Shown after the value, such as `m` or `MXN`. */
  unit?: string;
  warning?: string;
  onSubmitEditing?: () => unknown;
}

function parseText(text: string, kind: TextKind): string | number {
  if (kind === 'integer' && /^\d{1,9}$/.test(text)) return Number(text);
  return kind === 'decimal' ? normalizeDecimal(text) : text;
}

export function TextField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  const {
    form,
    name,
    label,
    hint,
    kind = 'text',
    isNullable,
    unit,
    warning,
    onSubmitEditing,
  } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';

  const revealButton = (
    <TextInput.Icon
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={t(isRevealed ? 'common.form.hidePassword' : 'common.form.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <View>
      <TextInput
        {...keyboardProps[kind]}
        ref={ref}
        label={label}
        accessibilityLabel={label}
        value={String(value ?? '')}
        onChangeText={(text) =>
          onChange(isNullable && text.trim() === '' ? null : parseText(text, kind))
        }
        onBlur={onBlur}
        onSubmitEditing={() => onSubmitEditing?.()}
        error={error !== undefined}
        secureTextEntry={isPassword && !isRevealed}
        right={isPassword ? revealButton : unit && <TextInput.Affix text={unit} />}
        underlineColor="transparent"
        style={{ backgroundColor: colors.surface }}
      />
      <FieldMessage error={error?.message} warning={warning} hint={hint} />
    </View>
  );
}
