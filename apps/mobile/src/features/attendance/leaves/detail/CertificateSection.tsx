import { useNavigation } from '@react-navigation/native';
import type { Leave } from '@workforce/domain/attendance/leaves/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { FileStatusLine } from '../../../files/FileStatusLine';
import { useFileDescriber } from '../../../files/useFileDescriber';
import { CertificateUploadButton } from './CertificateUploadButton';

export function CertificateSection({ leave }: { leave: Leave }): ReactNode {
  const { id, sickLeaveKind, certificateFolio, fileKey } = leave;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeFile = useFileDescriber();

  function openCertificate(): void {
    navigation.navigate('LeaveCertificate', { leaveId: id });
  }

  return (
    <Section title={t('leaves.certificate.title')}>
      {sickLeaveKind && (
        <Row
          title={t('leaves.certificate.kind')}
          value={t(`leaves.certificate.kinds.${sickLeaveKind}`)}
        />
      )}
      {certificateFolio && <Row title={t('leaves.certificate.folio')} value={certificateFolio} />}
      <View>
        <Row
          icon="file-document-outline"
          title={t('leaves.certificate.file')}
          subtitle={describeFile(leave)}
          onPress={fileKey ? openCertificate : undefined}
        />
        <FileStatusLine
          record={{ entity: 'leaves', id, fileKey }}
          action={<CertificateUploadButton leave={leave} variant="text" />}
        />
      </View>
    </Section>
  );
}
