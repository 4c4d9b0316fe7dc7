import { useNavigation } from '@react-navigation/native';
import { sumApprovalCounts } from '@workforce/domain/attendance/approvals/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { IconButton } from '../../../ui/IconButton';
import { spacing } from '../../../ui/theme';
import { useApprovalCounts } from '../approvals/queries';

const MAX_BADGE_COUNT = 99;

export function ApprovalsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useApprovalCounts().data;
  const count = counts ? sumApprovalCounts(counts) : 0;
  const label =
    count > 0 ? t('attendanceDay.pendingApprovals', { count }) : t('attendanceDay.menu.approvals');

  return (
    <View>
      <IconButton
        icon="inbox-outline"
        label={label}
        onPress={() => navigation.navigate('AttendanceApprovals')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge size={18} allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Badge>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.xs, right: 0, pointerEvents: 'none' },
});
