import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from 'react-native-paper';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useAppTheme } from '../../../ui/theme';
import { usePendingApprovals } from './queries';

/** Counts the requests that wait for the user in all their companies. Absent if there are none. */
export function PendingApprovalsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tones } = useAppTheme();
  const { data: approvals = [], hasNextPage } = usePendingApprovals();
  const [firstApproval] = approvals;
  if (!firstApproval) return null;

  return (
    <Section>
      <Row
        leading={<Icon source="clock-alert-outline" size={24} color={tones.warning.foreground} />}
        title={t(hasNextPage ? 'treasury.approvals.moreThan' : 'treasury.approvals.pending', {
          count: approvals.length,
        })}
        subtitle={t('treasury.approvals.companies', {
          count: new Set(approvals.map(({ companyId }) => companyId)).size,
          companyName: firstApproval.companyName,
        })}
        onPress={() => navigation.navigate('Approvals')}
      />
    </Section>
  );
}
