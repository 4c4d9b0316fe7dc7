import { useNavigation } from '@react-navigation/native';
import type { Company } from '@workforce/domain/companies/schemas';
import type { Member } from '@workforce/domain/members/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { Avatar } from '../../ui/Avatar';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { Section } from '../../ui/layout/Section';
import { QueryView } from '../../ui/query/QueryView';
import { useCompanies } from '../companies/queries';
import { useMember } from './queries';
import { useRoleLabel } from './useRoleLabel';

function CompanyAccessRow({ company, user }: { company: Company; user: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getRoleLabel = useRoleLabel();
  return (
    <QueryView query={useMember({ companyId: company.id, id: user.id })}>
      {(member) => (
        <Row
          icon="domain"
          title={company.name}
          subtitle={member ? getRoleLabel(member) : t('members.notMember')}
          onPress={() =>
            member
              ? navigation.navigate('MemberAccess', { company, member })
              : navigation.navigate('InvitationForm', { company, email: user.email })
          }
        />
      )}
    </QueryView>
  );
}

/** One user's role in each company that the signed-in user owns. */
export function MemberScreen({ route }: ScreenProps<'Member'>): ReactNode {
  const { member } = route.params;
  const { t } = useTranslation();
  const ownedCompanies = useCompanies().data?.filter((company) => company.isOwner);
  return (
    <Screen title={t('members.member')}>
      <ScrollContent>
        <Section>
          <Row
            leading={<Avatar name={member.displayName} size={48} />}
            title={member.displayName}
            subtitle={member.email}
          />
        </Section>
        <Section title={t('members.accessByCompany')}>
          {ownedCompanies?.map((company) => (
            <CompanyAccessRow key={company.id} company={company} user={member} />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
