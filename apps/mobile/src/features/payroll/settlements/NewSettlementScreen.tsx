import type { SettlementForm } from '@workforce/domain/payroll/settlements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Avatar } from '../../../ui/Avatar';
import { FormScreen } from '../../../ui/form/FormScreen';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useCreateSettlement } from './queries';
import { SettlementPreview } from './SettlementPreview';
import { useSettlementForm } from './useSettlementForm';

export function NewSettlementScreen({
  route,
  navigation,
}: ScreenProps<'NewSettlement'>): ReactNode {
  const { employeeId, employeeName, terminationDate, values } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const canWrite = useHasAccess({ payroll: 'write' });
  const id = useNewRecordId();
  const createSettlement = useCreateSettlement(employeeId);
  const form = useSettlementForm(values);

  async function handleSubmit(options: SettlementForm): Promise<void> {
    await createSettlement.mutateAsync({ ...options, id, terminationDate });
    navigation.replace('PayrollPeriod', { periodId: id });
  }

  return (
    <FormScreen
      title={t('payrollSettlements.title')}
      submitLabel={t('payrollSettlements.create')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={handleSubmit}
    >
      <Section>
        <Row
          leading={<Avatar name={employeeName} />}
          title={employeeName}
          subtitle={t('payrollSettlements.lastDay', { date: formatDate(terminationDate) })}
        />
      </Section>
      <SettlementPreview form={form} employeeId={employeeId} terminationDate={terminationDate} />
    </FormScreen>
  );
}
