import type { Conversion, EmployeeMatch } from '@workforce/domain/recruitment/schemas';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useHasAccess } from '../../companies/companyContext';

interface ConversionOptionsProps {
  /** The employees who have the candidate's phone. */
  matches: EmployeeMatch[];
  onSelect: (conversion: Conversion) => Promise<void>;
}

/** Offers each match, so that a returning employee keeps one record. */
export function ConversionOptions({ matches, onSelect }: ConversionOptionsProps): ReactNode {
  const { t } = useTranslation();
  const canEditEmployees = useHasAccess({ employees: 'write' });
  const hasMatches = matches.length > 0;

  return (
    <>
      {matches.map(({ id, name, status }) => {
        const kind = status === 'terminated' ? 'former' : 'current';
        return (
          <Fragment key={id}>
            <Notice tone="info" message={t(`recruitment.conversion.${kind}Employee`, { name })} />
            <Button
              label={t(`recruitment.conversion.${kind}Action`)}
              isDisabled={!canEditEmployees}
              requiresConnection
              onPress={() => onSelect({ employeeId: id })}
            />
          </Fragment>
        );
      })}
      {hasMatches && !canEditEmployees && (
        <AppText variant="secondary">{t('recruitment.conversion.rehireNeedsAccess')}</AppText>
      )}
      <Button
        label={t(`recruitment.conversion.${hasMatches ? 'createAnother' : 'create'}`)}
        variant={hasMatches ? 'tonal' : 'filled'}
        requiresConnection
        onPress={() => onSelect({})}
      />
    </>
  );
}
