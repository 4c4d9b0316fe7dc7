import { canUploadCertificate } from '@workforce/domain/attendance/leaves/rules';
import type { Leave } from '@workforce/domain/attendance/leaves/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../../ui/Button';
import { useCompany } from '../../../companies/companyContext';
import { UploadButton } from '../../../files/UploadButton';

interface CertificateUploadButtonProps extends Pick<ButtonProps, 'variant'> {
  leave: Leave;
}

/** Empty for a user who may not upload this certificate. */
export function CertificateUploadButton(props: CertificateUploadButtonProps): ReactNode {
  const { id, fileKey } = props.leave;
  const { t } = useTranslation();
  if (!canUploadCertificate(useCompany(), props.leave)) return null;
  return (
    <UploadButton
      record={{ entity: 'leaves', id, fileKey }}
      title={t('leaves.certificate.title')}
      missingFileLabel={t('leaves.certificate.attach')}
      variant={props.variant}
    />
  );
}
