import { useNavigation } from '@react-navigation/native';
import type { InfonavitCreditType } from '@workforce/domain/employees/infonavitCredit';
import type { Employee } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';

export function InfonavitSection({ credit }: { credit: Employee }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const navigation = useNavigation();
  const {
    infonavitCredit: creditNumber,
    infonavitCreditType: creditType,
    infonavitCreditValue: creditValue,
    infonavitStartDate: startDate,
    infonavitSuspensionDate: suspensionDate,
    earlierInfonavitNotices: [previousNotice],
  } = credit;

  function formatCreditValue(type: InfonavitCreditType, value: string): string {
    if (type === 'fixedFee') return formatMoney(value);
    return `${Number(value)} ${t(`employees.infonavit.units.${type}`)}`;
  }

  return (
    <>
      <Section title={t('employees.infonavit.title')}>
        <Row
          title={t('employees.infonavit.number')}
          value={creditNumber ?? t('employees.infonavit.none')}
        />
        {creditType && creditValue && (
          <Row
            title={t(`employees.infonavit.types.${creditType}`)}
            value={formatCreditValue(creditType, creditValue)}
          />
        )}
        {startDate && (
          <Row title={t('employees.infonavit.startDate')} value={formatDate(startDate)} />
        )}
        {previousNotice && (
          <Row
            title={t('employees.infonavit.previousNotice')}
            value={formatCreditValue(previousNotice.type, previousNotice.value)}
          />
        )}
        {creditType && (
          <Row
            title={t(suspensionDate ? 'imss.suspension.date' : 'imss.suspension.add')}
            tone={suspensionDate ? undefined : 'info'}
            value={suspensionDate ? formatDate(suspensionDate) : undefined}
            onPress={() =>
              navigation.navigate('InfonavitSuspensionForm', {
                employeeId: credit.id,
                date: suspensionDate,
              })
            }
          />
        )}
      </Section>
      {creditNumber && !creditType && (
        <Notice tone="warning" message={t('employees.infonavit.notWithheld')} />
      )}
    </>
  );
}
