import type { PastEmployment } from '@workforce/domain/employees/employment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';

export function PastEmploymentsSection({
  employments,
}: {
  employments: PastEmployment[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (employments.length === 0) return null;

  return (
    <Section title={t('employment.pastEmployments')}>
      {employments.map(({ hireDate, terminationDate, terminationCause }) => (
        <Row
          key={hireDate}
          title={`${formatDate(hireDate)} – ${formatDate(terminationDate)}`}
          subtitle={t(`employment.causes.${terminationCause}`)}
        />
      ))}
    </Section>
  );
}
