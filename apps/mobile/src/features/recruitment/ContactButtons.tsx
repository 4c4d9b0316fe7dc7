import { getWhatsAppUrl } from '@workforce/domain/phones';
import type { Candidate } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { useFeedback } from '../../ui/feedback/feedbackContext';
import { IconButton } from '../../ui/IconButton';

export function ContactButtons({ candidate }: { candidate: Candidate }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { showMessage } = useFeedback();
  const { name, phone } = candidate;

  function openUrl(url: string): void {
    device.openUrl(url).catch(() => showMessage(t('recruitment.contact.unavailable')));
  }

  return (
    <>
      <IconButton
        icon="phone-outline"
        label={t('recruitment.contact.call', { name })}
        onPress={() => openUrl(`tel:${phone}`)}
      />
      <IconButton
        icon="whatsapp"
        label={t('recruitment.contact.whatsApp', { name })}
        onPress={() => openUrl(getWhatsAppUrl(phone))}
      />
    </>
  );
}
