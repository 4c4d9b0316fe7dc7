import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useFilePicker } from '../../files/picking/useFilePicker';
import { useStartUpload } from '../../files/uploadContext';
import { useAddDocument } from './useAddDocument';

/** Android can end the app while the camera is open. At the next launch, this resumes that task. */
export function PhotoRecovery(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const { recoverPick } = useFilePicker();
  const { addDocument } = useAddDocument();
  const startUpload = useStartUpload();

  const resumePick = useEffectEvent(async () => {
    const pick = await recoverPick().catch(() => showMessage(t('files.photoFailed')));
    if (!pick) return;

    const { purpose, file } = pick;
    showMessage(t(file ? 'files.photoRecovered' : 'files.pickInterrupted'));
    if (purpose.kind === 'existingRecord') {
      if (file) startUpload(purpose.record, file);
      return;
    }
    if (purpose.kind === 'newLeave') {
      const { employee, values } = purpose;
      navigation.navigate('LeaveForm', { employee, draft: { ...values, file } });
      return;
    }

    const { employeeId } = purpose;
    navigation.navigate('Employee', { employeeId });
    if (purpose.kind === 'newContract') {
      navigation.navigate('NewContract', { employeeId, terms: purpose.terms, file });
    } else if (file) {
      await addDocument({ employeeId, type: purpose.type, file });
    }
  });
  useEffect(() => void resumePick(), []);

  return null;
}
