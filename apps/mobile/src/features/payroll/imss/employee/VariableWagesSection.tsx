import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { useVariableWages } from './queries';
import { useBimesterFormatter } from './useBimesterFormatter';

interface VariableWagesSectionProps {
  employeeId: string;
  /** The one whose SBC the tab shows. */
  bimesterStart: LocalDate;
}

export function VariableWagesSection(props: VariableWagesSectionProps): ReactNode {
  const { employeeId } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatBimester = useBimesterFormatter();
  const navigation = useNavigation();
  const wages = useVariableWages(employeeId).data ?? [];

  return (
    <Section title={wages.length > 0 ? t('imss.variableWage.entered') : undefined}>
      {wages.map((wage) => (
        <Row
          key={wage.bimesterStart}
          title={formatBimester(wage.bimesterStart)}
          value={formatMoney(wage.dailyAmount)}
          onPress={() => navigation.navigate('VariableWageForm', { employeeId, ...wage })}
        />
      ))}
      <Row
        icon="plus"
        tone="info"
        title={t('imss.variableWage.enter')}
        onPress={() => navigation.navigate('VariableWageForm', props)}
      />
    </Section>
  );
}
