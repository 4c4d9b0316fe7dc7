import { useNavigation } from '@react-navigation/native';
import type { Disbursement } from '@workforce/domain/treasury/disbursementSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { Notice } from '../../../ui/Notice';
import { spacing } from '../../../ui/theme';
import { useHasAccess } from '../../companies/companyContext';
import { useApproveDisbursement } from './queries';
import { useApprovalConfirmation } from './useApprovalConfirmation';

interface DisbursementActionsProps {
  disbursement: Disbursement;
  isFromApprovals: boolean;
}

/** The steps of a requested or approved disbursement. The next one is the filled button. */
export function DisbursementActions(props: DisbursementActionsProps): ReactNode {
  const { disbursement, isFromApprovals } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { translateError } = useErrorTranslator();
  const { requestConfirmation, showMessage } = useFeedback();
  const canWrite = useHasAccess({ treasury: 'write' });
  const canApprove = useHasAccess({ treasury: 'approve' });
  const approval = useApproveDisbursement(disbursement.id);
  const confirmation = useApprovalConfirmation(disbursement);
  const isRequested = disbursement.status === 'requested';

  async function handleApprove(): Promise<void> {
    if (!(await requestConfirmation(confirmation))) return;
    // The notice shows `approval.error`, which has amounts that take time to read.
    const result = await approval.mutateAsync().catch(() => undefined);
    if (result && isFromApprovals && navigation.isFocused()) {
      navigation.goBack();
      showMessage(t('treasury.approvals.approved', { payee: disbursement.payee }));
    }
  }

  const nextAction = isRequested
    ? {
        label: t('treasury.disbursements.approve'),
        isDisabled: !canApprove,
        onPress: handleApprove,
      }
    : {
        label: t('treasury.operations.disbursement.submit'),
        isDisabled: !canWrite,
        onPress: () => navigation.navigate('PayDisbursement', { disbursement }),
      };

  return (
    <>
      {isRequested && approval.error && (
        <Notice tone="critical" message={translateError(approval.error)} />
      )}
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          label={t('treasury.disbursements.reject')}
          isDestructive
          isDisabled={!canApprove || approval.isPending}
          requiresConnection
          onPress={() =>
            navigation.navigate('RejectDisbursement', { disbursement, isFromApprovals })
          }
        />
        <View style={styles.nextAction}>
          <Button {...nextAction} requiresConnection />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  nextAction: { flexGrow: 1 },
});
