import {
  findPresetName,
  getPresetGrant,
  presetNames,
  type Grant,
} from '@workforce/domain/members/presets';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../ui/form/field';
import { OptionSheet } from '../../ui/form/OptionSheet';
import { PickerField } from '../../ui/form/PickerField';
import { Section } from '../../ui/layout/Section';
import { AccessMatrix } from './AccessMatrix';
import { useRoleLabel } from './useRoleLabel';

/** The role presets and the matrix that they fill. The form value is a `Grant`. */
export function GrantField<Input extends FieldValues, Output>({
  form,
  name,
  label,
}: FieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const getRoleLabel = useRoleLabel();
  const { field } = useController({ control: form.control, name });
  const grant: Grant = field.value;
  const presetName = findPresetName(grant);

  const presetOptions = presetNames.map((value) => ({
    value,
    label: t(`members.presets.${value}.name`),
    description: t(`members.presets.${value}.description`),
  }));

  return (
    <>
      <Section
        title={label}
        footnote={presetName && t(`members.presets.${presetName}.description`)}
      >
        <PickerField
          label={t('members.role')}
          valueLabel={getRoleLabel(grant)}
          renderPicker={(closePicker) => (
            <OptionSheet
              title={t('members.role')}
              options={presetOptions}
              value={presetName}
              onSelect={(selectedName) => field.onChange(getPresetGrant(selectedName))}
              onClose={closePicker}
            />
          )}
        />
      </Section>
      <AccessMatrix
        accessLevels={grant.accessLevels}
        isDisabled={grant.isOwner}
        onChange={(accessLevels) => field.onChange({ ...grant, accessLevels })}
      />
    </>
  );
}
