import { StackActions, useNavigation } from '@react-navigation/native';
import { ProblemError } from '@workforce/domain/errors';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../ui/feedback/feedbackContext';

/**
 * Returns a handler for a failed save. If another employee has the CURP or NSS, it offers to open
 * that record. It rethrows the error unless the user does.
 */
export function useOfferExistingRecord(): (error: unknown) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();

  return async (error) => {
    const isDuplicate = error instanceof ProblemError && error.problem.code === 'DUPLICATE';
    if (!isDuplicate || !error.problem.parameters) throw error;

    const { employeeId, name, status } = error.problem.parameters;
    const isConfirmed = await requestConfirmation({
      title: t('employees.form.existingTitle'),
      message: t(`employees.form.${status === 'terminated' ? 'former' : 'existing'}Employee`, {
        name,
      }),
      confirmLabel: t('employees.form.openRecord'),
    });
    if (!isConfirmed) throw error;
    navigation.dispatch(StackActions.push('Employee', { employeeId }));
  };
}
