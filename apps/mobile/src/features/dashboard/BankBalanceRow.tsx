import { satisfiesAccessRule } from '@workforce/domain/access';
import type { DashboardCard } from '@workforce/domain/dashboard/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { AmountRow } from '../cfo/AmountRow';
import { UnconvertedUsdText } from '../cfo/UnconvertedUsdText';
import { useCompanySelection } from '../companies/companyContext';
import { useOpenInCompany } from '../companies/useOpenInCompany';

/** Opens the company's Treasury or, for a user who has only `cfo`, its Finance section. */
export function BankBalanceRow({ card }: { card: DashboardCard }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const openInCompany = useOpenInCompany();
  const company = useCompanySelection().companies.find(({ id }) => id === card.companyId);
  if (card.bankBalance === null || !company) return null;

  const name = satisfiesAccessRule(company, { treasury: 'read' }) ? 'Treasury' : 'Finance';
  return (
    <>
      <Divider leftInset />
      <AmountRow
        title={t('dashboard.bankBalance')}
        formattedAmount={formatMoney(card.bankBalance)}
        onPress={() => openInCompany(company.id, 'Section', { name })}
      >
        <UnconvertedUsdText amount={card.unconvertedUsdBalance} />
      </AmountRow>
    </>
  );
}
