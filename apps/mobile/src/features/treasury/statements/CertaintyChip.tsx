import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../ui/StatusChip';

export function CertaintyChip({ isSure }: { isSure: boolean }): ReactNode {
  const { t } = useTranslation();
  return isSure ? (
    <StatusChip tone="success" icon="link-variant" label={t('statements.sure')} />
  ) : (
    <StatusChip tone="warning" icon="help-circle-outline" label={t('statements.possible')} />
  );
}
