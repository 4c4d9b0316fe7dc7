import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { Avatar } from '../../ui/Avatar';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { Section } from '../../ui/layout/Section';
import { EmptyState } from '../../ui/query/EmptyState';
import { QueryView } from '../../ui/query/QueryView';
import { AccountRow } from '../auth/account/AccountRow';
import { EnterCodeRow } from '../auth/EnterCodeRow';
import { SignOutRow } from '../auth/SignOutRow';
import { useCompanySelection } from './companyContext';
import { useCompanies } from './queries';

export function CompanyPickerScreen({ navigation }: ScreenProps<'CompanyPicker'>): ReactNode {
  const { t } = useTranslation();
  const companiesQuery = useCompanies();
  const { selectedCompany, selectCompany } = useCompanySelection();

  function openCompany(companyId: string): void {
    selectCompany(companyId);
    if (navigation.canGoBack()) navigation.goBack();
  }

  function openCompanyForm(): void {
    navigation.navigate('CompanyForm', {});
  }

  return (
    <Screen title={t('companies.pickerTitle')}>
      <ScrollContent onRefresh={companiesQuery.refetch}>
        <QueryView query={companiesQuery}>
          {(companies) =>
            companies.length === 0 ? (
              <EmptyState
                icon="domain"
                title={t('companies.emptyTitle')}
                message={t('companies.emptyMessage')}
                action={{ label: t('companies.create'), onPress: openCompanyForm }}
              />
            ) : (
              <Section>
                {companies.map(({ id, name, rfc }) => (
                  <Row
                    key={id}
                    leading={<Avatar name={name} />}
                    title={name}
                    subtitle={rfc}
                    selection={
                      selectedCompany && { role: 'radio', isSelected: id === selectedCompany.id }
                    }
                    onPress={() => openCompany(id)}
                  />
                ))}
                <Row
                  icon="plus"
                  tone="info"
                  title={t('companies.create')}
                  onPress={openCompanyForm}
                />
              </Section>
            )
          }
        </QueryView>
        <Section>
          <EnterCodeRow />
          <AccountRow />
          <SignOutRow />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
