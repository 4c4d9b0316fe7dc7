import { formatCode } from '@workforce/domain/auth/schemas';
import type { IssuedActivationCode } from '@workforce/domain/members/activationCodeSchemas';
import { formatPhone } from '@workforce/domain/phones';
import { getWhatsAppUrl } from '@workforce/domain/phones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { Button } from '../../../ui/Button';
import { useCompany } from '../../companies/companyContext';
import { useExpiryLabel } from './useExpiryLabel';

interface ShareCodeButtonsProps {
  employeeName: string;
  activationCode: IssuedActivationCode;
}

export function ShareCodeButtons({
  employeeName,
  activationCode,
}: ShareCodeButtonsProps): ReactNode {
  const { code, url, phone, expiresAt } = activationCode;
  const { t } = useTranslation();
  const device = useDevice();
  const company = useCompany();
  const expiryLabel = useExpiryLabel(expiresAt);
  const message = t('members.activationCodes.message', {
    employeeName,
    companyName: company.name,
    url,
    code: formatCode(code),
    expiryLabel,
  });

  return (
    <>
      {phone !== null && (
        <Button
          icon="whatsapp"
          label={t('members.activationCodes.sendByWhatsApp', { phone: formatPhone(phone) })}
          onPress={() => device.openUrl(getWhatsAppUrl(phone, message))}
        />
      )}
      <Button
        variant={phone === null ? 'filled' : 'text'}
        icon="share-variant-outline"
        label={t('members.activationCodes.share')}
        onPress={() => device.shareText(message)}
      />
    </>
  );
}
