import { useNavigation } from '@react-navigation/native';
import type { Company } from '@workforce/domain/companies/schemas';
import type { Member } from '@workforce/domain/members/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { Row, type RowProps } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { Section } from '../../ui/layout/Section';
import { QueryView } from '../../ui/query/QueryView';
import { UserRow } from '../auth/UserRow';
import { useCompanies } from '../companies/queries';
import { useMember } from './queries';
import { useRoleLabel } from './useRoleLabel';

function CompanyAccessRow({ company, user }: { company: Company; user: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getRoleLabel = useRoleLabel();
  const { email } = user;

  function getRowProps(member: Member | null): Pick<RowProps, 'subtitle' | 'onPress'> {
    if (member) {
      return {
        subtitle: getRoleLabel(member),
        onPress: () => navigation.navigate('MemberAccess', { company, member }),
      };
    }
    if (!email) return { subtitle: t('members.needsActivationCode') };
    return {
      subtitle: t('members.notMember'),
      onPress: () => navigation.navigate('InvitationForm', { company, email }),
    };
  }

  return (
    <QueryView query={useMember({ companyId: company.id, id: user.id })}>
      {(member) => <Row icon="domain" title={company.name} {...getRowProps(member)} />}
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
          <UserRow user={member} />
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
