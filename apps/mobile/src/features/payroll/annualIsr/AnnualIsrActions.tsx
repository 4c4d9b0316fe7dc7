import { useNavigation } from '@react-navigation/native';
import type { AnnualIsrSummary } from '@workforce/domain/payroll/annualIsr/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { DestructiveButton } from '../../../ui/DestructiveButton';
import { useHasAccess } from '../../companies/companyContext';
import { useUndoAnnualIsr } from './queries';

interface AnnualIsrActionsProps {
  year: number;
  summary: AnnualIsrSummary;
}

export function AnnualIsrActions({ year, summary }: AnnualIsrActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canApprove = useHasAccess({ payroll: 'approve' });
  const undoAdjustment = useUndoAnnualIsr(year);
  const isApplied = summary.appliedCount > 0;
  const canUndo = isApplied && summary.paidCount === 0;

  return (
    <>
      {canUndo && (
        <DestructiveButton
          label={t('annualIsr.undo')}
          title={t('annualIsr.undoTitle', { year })}
          message={t('annualIsr.undoMessage')}
          isDisabled={!canApprove}
          onConfirm={() => undoAdjustment.mutateAsync()}
        />
      )}
      {(!canUndo || summary.pendingCount > 0) && (
        <Button
          label={t(isApplied ? 'annualIsr.applyDifference' : 'annualIsr.apply')}
          isDisabled={!canApprove || summary.pendingCount === 0}
          requiresConnection
          onPress={() => navigation.navigate('AnnualIsrApply', { year, summary })}
        />
      )}
    </>
  );
}
