import type { AuditEntry } from '@workforce/domain/audit/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import type { StatusStyle } from '../../ui/StatusChip';
import { useAppTheme } from '../../ui/theme';

const actionStyles: Record<AuditEntry['action'], StatusStyle> = {
  insert: { tone: 'success', icon: 'plus' },
  update: { tone: 'info', icon: 'pencil-outline' },
  delete: { tone: 'critical', icon: 'trash-can-outline' },
};

export function ActionIcon({ action }: Pick<AuditEntry, 'action'>): ReactNode {
  const { tone, icon } = actionStyles[action];
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <Avatar.Icon
      aria-hidden
      icon={icon}
      size={24}
      color={foreground}
      style={[styles.icon, { backgroundColor: background }]}
    />
  );
}

const styles = StyleSheet.create({ icon: { alignSelf: 'flex-start' } });
