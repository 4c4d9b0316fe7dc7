import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { LineBreakdown } from '../payroll/lines/LineBreakdown';
import { PayslipPdfButton } from './PayslipPdfButton';

export function PayslipScreen({ route }: ScreenProps<'Payslip'>): ReactNode {
  const { payslip } = route.params;
  const { t } = useTranslation();
  return (
    <Screen
      title={t('portal.payslip')}
      footer={<PayslipPdfButton line={payslip} period={payslip} />}
    >
      <ScrollContent>
        <LineBreakdown line={payslip} period={payslip} />
      </ScrollContent>
    </Screen>
  );
}
