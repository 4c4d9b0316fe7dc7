import type { DashboardCard } from '@workforce/domain/dashboard/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../../ui/AppText';
import { spacing, useAppTheme, type Tone } from '../../ui/theme';
import { AttendanceFigure } from './AttendanceFigure';

function SmallFigure({
  label,
  value,
  tone,
}: {
  label: string;
  value: string;
  tone?: Tone;
}): ReactNode {
  return (
    <View aria-label={`${label}: ${value}`} style={styles.smallFigure}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="strong" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </View>
  );
}

interface CompanyCardProps {
  card: DashboardCard;
  isSelected: boolean;
  onPress: () => void;
}

export function CompanyCard({ card, isSelected, onPress }: CompanyCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatMoney, formatNumber } = useFormatter();
  const { companyName, activeHeadcount, openAlertCount, payrollTotal } = card;

  return (
    <TouchableRipple role="radio" aria-checked={isSelected} onPress={onPress}>
      <View style={styles.card}>
        <View style={styles.titleRow}>
          <AppText variant="strong" style={styles.title}>
            {companyName}
          </AppText>
          <Icon
            source={isSelected ? 'check-circle' : 'circle-outline'}
            size={22}
            color={isSelected ? colors.primary : colors.outline}
          />
        </View>
        <AttendanceFigure card={card} />
        <View style={styles.smallFigures}>
          <SmallFigure
            label={t('dashboard.activeHeadcount')}
            value={formatNumber(activeHeadcount)}
          />
          <SmallFigure
            label={t('dashboard.openAlerts')}
            value={formatNumber(openAlertCount)}
            tone={openAlertCount > 0 ? 'critical' : undefined}
          />
          {payrollTotal !== null && (
            <SmallFigure label={t('dashboard.payrollTotal')} value={formatMoney(payrollTotal)} />
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  smallFigures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  smallFigure: { flexGrow: 1 },
});
