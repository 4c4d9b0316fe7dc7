import type { SuaRequest } from '@workforce/domain/payroll/imss/schemas';
import type { EmployerRegistration } from '@workforce/domain/payroll/registrations/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../../ui/form/SwitchField';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { usePendingPress } from '../../../../ui/usePendingPress';
import { useHasAccess } from '../../../companies/companyContext';
import { getRegistrationName } from '../../registrations/getRegistrationName';
import { useImssSettings, useUpdateImssSettings } from '../queries';

interface SuaOptionsProps {
  registrations: EmployerRegistration[];
  request: SuaRequest;
  onChange: (changes: Partial<SuaRequest>) => void;
}

export function SuaOptions({ registrations, request, onChange }: SuaOptionsProps): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const updateSettings = useUpdateImssSettings();
  const isExtended = useImssSettings().data?.suaRecordLength === 168;
  const { handlePress: toggleRecordLength } = usePendingPress(() =>
    updateSettings.mutateAsync({ suaRecordLength: isExtended ? 164 : 168 }),
  );

  return (
    <>
      <Section title={t('companies.employerReg')}>
        {registrations.map((registration) => (
          <Row
            key={registration.id}
            title={getRegistrationName(registration)}
            subtitle={registration.name === null ? undefined : registration.number}
            selection={{ role: 'radio', isSelected: registration.id === request.registrationId }}
            onPress={() => onChange({ registrationId: registration.id })}
          />
        ))}
      </Section>
      <Section footnote={t('imss.untested')}>
        <SwitchRow
          label={t('imss.sua.includesAll')}
          hint={t('imss.sua.includesAllHint')}
          value={request.includesAllEmployees}
          onChange={(includesAllEmployees) => onChange({ includesAllEmployees })}
        />
        {canWrite && (
          <SwitchRow
            label={t('imss.sua.isExtended')}
            hint={t('imss.sua.isExtendedHint')}
            value={isExtended}
            onChange={toggleRecordLength}
          />
        )}
      </Section>
    </>
  );
}
