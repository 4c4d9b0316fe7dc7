import type { ReactNode } from 'react';
import { AppText } from '../../../ui/AppText';
import { useAttendanceFormatter } from '../useAttendanceFormatter';

interface DecisionNoteProps {
  /** What was decided, and by whom. */
  summary: string;
  decision: { createdAt: string; reason: string | null };
  timeZone: string;
}

export function DecisionNote({ summary, decision, timeZone }: DecisionNoteProps): ReactNode {
  const { formatInstant } = useAttendanceFormatter();
  return (
    <>
      <AppText variant="caption">
        {summary} · {formatInstant(decision.createdAt, timeZone)}
      </AppText>
      {decision.reason && <AppText variant="secondary">“{decision.reason}”</AppText>}
    </>
  );
}
