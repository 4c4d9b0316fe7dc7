import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { Toolbar } from '../../ui/layout/Toolbar';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useCompany } from '../companies/companyContext';
import { InvitationList } from './invitations/InvitationList';
import { MemberList } from './MemberList';

const segments = ['staff', 'employee', 'invitations'] as const;

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const [segment, setSegment] = useState<(typeof segments)[number]>('staff');

  function openInvitationForm(): void {
    navigation.navigate('InvitationForm', { company });
  }

  return (
    <Screen
      title={t('members.title')}
      actions={
        <IconButton
          icon="account-plus-outline"
          label={t('members.invitations.new')}
          onPress={openInvitationForm}
        />
      }
    >
      <Toolbar>
        <SegmentedControl
          options={segments.map((value) => ({ value, label: t(`members.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </Toolbar>
      {segment === 'invitations' ? (
        <InvitationList onInvite={openInvitationForm} />
      ) : (
        <MemberList kind={segment} />
      )}
    </Screen>
  );
}
