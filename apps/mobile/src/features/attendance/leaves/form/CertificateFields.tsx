import { sickLeaveKinds } from '@workforce/domain/attendance/leaves/leaveTypes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../../ui/form/SelectField';
import { TextField } from '../../../../ui/form/TextField';
import { Section } from '../../../../ui/layout/Section';
import type { NamedRecord } from '../../../../ui/query/RecordSheet';
import { FileField } from '../../../files/picking/FileField';
import type { LeaveForm } from './leaveForm';

interface CertificateFieldsProps {
  form: LeaveForm;
  employee: NamedRecord | undefined;
}

export function CertificateFields({ form, employee }: CertificateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  return (
    <Section title={t('leaves.certificate.title')}>
      <SelectField
        form={form}
        name="sickLeaveKind"
        label={t('leaves.certificate.kind')}
        options={sickLeaveKinds.map((value) => ({
          value,
          label: t(`leaves.certificate.kinds.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="certificateFolio"
        kind="code"
        label={t('leaves.certificate.folio')}
      />
      <FileField
        form={form}
        name="file"
        label={t('leaves.certificate.file')}
        hint={t('leaves.certificate.fileHint')}
        purpose={{ kind: 'newLeave', employee, values }}
      />
    </Section>
  );
}
