import { grantSchema, type Grant } from '@workforce/domain/members/presets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/screenParams';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/feedbackContext';
import { FormScreen } from '../../ui/form/FormScreen';
import { getChangedFields } from '../../ui/form/getChangedFields';
import { useZodForm } from '../../ui/form/useZodForm';
import { GrantField } from './GrantField';
import { useRemoveMember, useUpdateMember } from './queries';

const accessFormSchema = z.object({ grant: grantSchema });

export function MemberAccessScreen({ navigation, route }: ScreenProps<'MemberAccess'>): ReactNode {
  const { company, member } = route.params;
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const memberPath = { companyId: company.id, id: member.id };
  const updateMember = useUpdateMember(memberPath);
  const removeMember = useRemoveMember(memberPath);
  const form = useZodForm(accessFormSchema, { grant: grantSchema.parse(member) });

  function saveGrant({ grant: { isOwner, accessLevels } }: { grant: Grant }): Promise<unknown> {
    // An owner has no levels of their own for the changes to be applied to.
    const changedLevels = member.isOwner
      ? accessLevels
      : getChangedFields(member.accessLevels, accessLevels);
    return updateMember.mutateAsync({ isOwner, accessLevels: changedLevels });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.removeTitle', { name: member.displayName }),
      message: t('members.removeMessage', { company: company.name }),
      confirmLabel: t('members.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset();
    await removeMember.mutateAsync();
    if (navigation.isFocused()) navigation.popTo('Members');
  }

  return (
    <FormScreen title={member.displayName} subtitle={company.name} form={form} onSubmit={saveGrant}>
      <GrantField
        form={form}
        name="grant"
        label={t('members.accessTo', { company: company.name })}
      />
      <Button
        variant="tonal"
        isDestructive
        requiresConnection
        label={t('members.remove')}
        onPress={confirmRemoval}
      />
    </FormScreen>
  );
}
