import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { QueryView } from '../../../ui/query/QueryView';
import { usePayslip } from '../queries';

/** A notification has only the payslip's id, and the `Payslip` screen takes the whole record. */
export function PayslipLoaderScreen({
  route,
  navigation,
}: ScreenProps<'PayslipLoader'>): ReactNode {
  const { t } = useTranslation();
  const query = usePayslip(route.params.payslipId);
  const { data: payslip } = query;

  useEffect(() => {
    if (payslip) navigation.replace('Payslip', { payslip });
  }, [payslip, navigation]);

  return (
    <Screen title={t('portal.payslip')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
