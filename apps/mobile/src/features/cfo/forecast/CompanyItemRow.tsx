import { satisfiesAccessRule, type AccessRule } from '@workforce/domain/access';
import type { CompanyItem } from '@workforce/domain/cfo/forecast/schemas';
import { treasuryReadRule } from '@workforce/domain/treasury/accountSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { useCompanySelection } from '../../companies/companyContext';
import { useOpenInCompany } from '../../companies/useOpenInCompany';
import { useObligationDescriber } from '../../compliance/calendar/useObligationDescriber';
import { usePeriodName } from '../../payroll/payments/usePeriodName';
import { AmountRow } from '../AmountRow';
import { useDisplayCurrency } from '../displayCurrency';

const accessRulesByKind: Record<CompanyItem['kind'], AccessRule> = {
  transaction: treasuryReadRule,
  disbursement: treasuryReadRule,
  payroll: { payroll: 'read' },
  obligation: { invoices: 'read' },
};

interface ItemDescription {
  title: string;
  period?: string;
  note?: string;
  openRecord: () => void;
}

function useItemDescription(item: CompanyItem): ItemDescription {
  const { t } = useTranslation();
  const formatPeriodName = usePeriodName();
  const describeObligation = useObligationDescriber();
  const openInCompany = useOpenInCompany();
  const { companyId } = item;

  switch (item.kind) {
    case 'transaction':
      return {
        title: item.name ?? t('forecast.items.transaction'),
        note: t('forecast.items.postdated'),
        openRecord: () =>
          openInCompany(companyId, 'BankTransaction', { transactionId: item.transactionId }),
      };
    case 'disbursement':
      return {
        title: item.payee,
        note: t('forecast.items.disbursement'),
        openRecord: () =>
          openInCompany(companyId, 'Disbursement', { disbursementId: item.disbursementId }),
      };
    case 'payroll':
      return {
        title: t('forecast.items.payroll'),
        period: formatPeriodName({ ...item, kind: item.periodKind }),
        note: item.isRepeated ? t('forecast.items.estimate') : undefined,
        openRecord: () => openInCompany(companyId, 'PayrollPeriod', { periodId: item.periodId }),
      };
    case 'obligation': {
      const { kind, periodStart, status } = item.obligation;
      const { name, period } = describeObligation(item.obligation);
      return {
        title: kind === 'federalTaxes' ? t('forecast.items.withheldIsr') : name,
        period,
        note: t(status === 'overdue' ? 'forecast.items.notFiled' : 'forecast.items.estimate'),
        openRecord: () => openInCompany(companyId, 'Obligation', { kind, periodStart }),
      };
    }
  }
}

interface CompanyItemRowProps {
  item: CompanyItem;
  showsCompany: boolean;
}

export function CompanyItemRow({ item, showsCompany }: CompanyItemRowProps): ReactNode {
  const { formatWeekdayDate } = useFormatter();
  const { formatAmount } = useDisplayCurrency();
  const { title, period, note, openRecord } = useItemDescription(item);
  const company = useCompanySelection().companies.find(({ id }) => id === item.companyId);
  const canOpen = company && satisfiesAccessRule(company, accessRulesByKind[item.kind]);
  const caption = [period, showsCompany && item.companyName].filter(Boolean).join(' · ');

  return (
    <AmountRow
      title={title}
      formattedAmount={formatAmount(item.amount)}
      onPress={canOpen ? openRecord : undefined}
    >
      <View>
        <AppText variant="secondary">
          {[formatWeekdayDate(item.date), note].filter(Boolean).join(' · ')}
        </AppText>
        {caption !== '' && <AppText variant="caption">{caption}</AppText>}
      </View>
    </AmountRow>
  );
}
