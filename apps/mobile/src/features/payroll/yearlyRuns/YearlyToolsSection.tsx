import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';

export function YearlyToolsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('payroll.tools.yearly')}>
      <Row
        icon="gift-outline"
        title={t('aguinaldo.title')}
        onPress={() => navigation.navigate('AguinaldoForm')}
      />
      <Row icon="chart-pie" title={t('ptu.title')} onPress={() => navigation.navigate('PtuForm')} />
      <Row
        icon="scale-balance"
        title={t('annualIsr.title')}
        onPress={() => navigation.navigate('AnnualIsr')}
      />
    </Section>
  );
}
