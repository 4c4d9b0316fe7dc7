import type { Stage } from '@workforce/domain/recruitment/stages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../ui/StatusChip';

const stageStyles: Record<Stage, StatusStyle> = {
  applied: { tone: 'neutral', icon: 'inbox-arrow-down-outline' },
  screened: { tone: 'info', icon: 'filter-check-outline' },
  interviewed: { tone: 'info', icon: 'forum-outline' },
  offered: { tone: 'info', icon: 'file-send-outline' },
  hired: { tone: 'success', icon: 'handshake-outline' },
  arrived: { tone: 'success', icon: 'map-marker-check-outline' },
  rejected: { tone: 'critical', icon: 'close-circle-outline' },
};

export function StageChip({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip {...stageStyles[stage]} label={t(`recruitment.stages.${stage}`)} />;
}
