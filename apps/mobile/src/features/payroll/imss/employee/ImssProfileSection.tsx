import { useNavigation } from '@react-navigation/native';
import type { ImssProfile } from '@workforce/domain/payroll/imss/profileSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';

interface ImssProfileSectionProps {
  employeeId: string;
  profile: ImssProfile;
}

export function ImssProfileSection(props: ImssProfileSectionProps): ReactNode {
  const { familyClinic, postalCode, workerType, workSchedule } = props.profile;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = (): void => navigation.navigate('ImssProfileForm', props);

  return (
    <Section title={t('imss.profile.title')}>
      <Row
        title={t('imss.profile.familyClinic')}
        value={familyClinic === null ? t('registrations.notSet') : String(familyClinic)}
        onPress={openForm}
      />
      <Row
        title={t('imss.profile.postalCode')}
        value={postalCode ?? t('registrations.notSet')}
        onPress={openForm}
      />
      <Row
        title={t('imss.profile.workerType')}
        value={t(workerType ? `imss.profile.workerTypes.${workerType}` : 'imss.profile.byContract')}
        onPress={openForm}
      />
      <Row
        title={t('imss.profile.workSchedule')}
        value={t(`imss.profile.workSchedules.${workSchedule}`)}
        onPress={openForm}
      />
    </Section>
  );
}
