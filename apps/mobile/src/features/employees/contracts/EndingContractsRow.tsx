import { useNavigation } from '@react-navigation/native';
import type { EndingContractCounts } from '@workforce/domain/employees/contracts/schemas';
import { RENEWAL_NOTICE_DAY_COUNT } from '@workforce/domain/employees/contracts/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';

export function EndingContractsRow({ counts }: { counts: EndingContractCounts }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = (['expiredCount', 'endingCount'] as const)
    .filter((name) => counts[name] > 0)
    .map((name) =>
      t(`contracts.ending.${name}`, { count: counts[name], dayCount: RENEWAL_NOTICE_DAY_COUNT }),
    )
    .join(' · ');

  return (
    <Section>
      <Row
        icon="file-clock-outline"
        title={t('contracts.ending.title')}
        subtitle={summary}
        onPress={() => navigation.navigate('EndingContracts')}
      />
    </Section>
  );
}
