import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../../ui/query/QueryView';
import { SbcSection } from '../../../employees/detail/SbcSection';
import { useLineSbc } from '../queries';
import { ExplanationSheet } from './ExplanationSheet';

export function SbcSheet({ line, onClose }: { line: PayrollLine; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const sbcQuery = useLineSbc(line);
  return (
    <ExplanationSheet
      title={t('payroll.lines.sbc')}
      amount={line.sbc}
      summary={t('payroll.explanations.sbc')}
      legalBasis="LSS arts. 27, 28, 30"
      onClose={onClose}
    >
      <QueryView query={sbcQuery}>
        {({ derivation }) => <SbcSection derivation={derivation} />}
      </QueryView>
    </ExplanationSheet>
  );
}
