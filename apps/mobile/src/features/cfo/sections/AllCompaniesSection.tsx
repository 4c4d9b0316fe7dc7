import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useCfoCompanies } from '../useCfoCompanies';

export function AllCompaniesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const companyCount = useCfoCompanies('read').length;
  if (companyCount < 2) return null;

  return (
    <Section>
      <Row
        icon="domain"
        title={t('cfo.allCompanies')}
        value={String(companyCount)}
        onPress={() => navigation.navigate('AllCompaniesCfo')}
      />
    </Section>
  );
}
