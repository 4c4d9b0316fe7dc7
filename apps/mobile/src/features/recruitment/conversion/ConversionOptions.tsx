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

/** Offers to rehire each terminated match, so that a returning worker keeps one record. */
export function ConversionOptions({ matches, onSelect }: ConversionOptionsProps): ReactNode {
  const { t } = useTranslation();
  const canRehire = useHasAccess({ employees: 'write' });
  const hasMatches = matches.length > 0;
  const hasTerminatedMatch = matches.some(({ status }) => status === 'terminated');

  return (
    <>
      {matches.map(({ id, name, status }) =>
        status === 'terminated' ? (
          <Fragment key={id}>
            <Notice tone="info" message={t('recruitment.conversion.formerEmployee', { name })} />
            <Button
              label={t('recruitment.conversion.rehire')}
              isDisabled={!canRehire}
              requiresConnection
              onPress={() => onSelect({ employeeId: id })}
            />
          </Fragment>
        ) : (
          <Notice
            key={id}
            tone="warning"
            message={t('recruitment.conversion.currentEmployee', { name })}
          />
        ),
      )}
      {hasTerminatedMatch && !canRehire && (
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
