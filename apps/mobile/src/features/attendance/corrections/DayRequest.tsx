import type { CorrectionRequest } from '@workforce/domain/attendance/corrections/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipLine } from '../../../ui/ChipLine';
import { DestructiveButton } from '../../../ui/DestructiveButton';
import { Section } from '../../../ui/layout/Section';
import { StatusChip } from '../../../ui/StatusChip';
import { spacing } from '../../../ui/theme';
import { useCompany } from '../../companies/companyContext';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { useCancelCorrection } from './queries';
import { RequestDetails } from './RequestDetails';
import { correctionStatusStyles } from './statusStyles';

/** A request on its day's screen, where its author can withdraw it. */
export function DayRequest({ request }: { request: CorrectionRequest }): ReactNode {
  const { id, employeeId, status, createdAt, timeZone } = request;
  const { t } = useTranslation();
  const { formatInstant } = useAttendanceFormatter();
  const cancelCorrection = useCancelCorrection(id);
  const canWithdraw = useCompany().employeeId === employeeId && status === 'requested';

  return (
    <Section title={t('corrections.requestTitle')}>
      <View style={styles.details}>
        <ChipLine
          chip={
            <StatusChip
              {...correctionStatusStyles[status]}
              label={t(`corrections.statuses.${status}`)}
            />
          }
          text={t('corrections.sentAt', { instant: formatInstant(createdAt, timeZone) })}
        />
        <RequestDetails request={request} />
      </View>
      {canWithdraw && (
        <DestructiveButton
          label={t('corrections.withdraw')}
          title={t('corrections.withdrawTitle')}
          message={t('corrections.withdrawMessage')}
          isDisabled={false}
          onConfirm={cancelCorrection.mutateAsync}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.xs, padding: spacing.lg } });
