import type { ActivationCodeDetails } from '@workforce/domain/auth/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Avatar } from '../../../ui/Avatar';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';

export function CodeOwnerSection({ details }: { details: ActivationCodeDetails }): ReactNode {
  const { t } = useTranslation();
  const { employeeName, employeeNumber, companyName } = details;
  return (
    <Section footnote={t('auth.activation.notYou')}>
      <Row
        leading={<Avatar name={employeeName} size={48} />}
        title={employeeName}
        subtitle={companyName}
      >
        <AppText variant="secondary">{t('employees.numberLabel', { employeeNumber })}</AppText>
      </Row>
    </Section>
  );
}
