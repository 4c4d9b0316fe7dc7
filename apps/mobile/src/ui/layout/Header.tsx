import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { spacing, TOUCH_TARGET_SIZE, useAppTheme } from '../theme';

interface CompanySwitcher {
  companyName: string;
  onPress: () => void;
}

/** Where it has a value, every header shows the selected company under its title. */
export const CompanySwitcherContext = createContext<CompanySwitcher | undefined>(undefined);

export interface HeaderProps {
  title: string;
  /** Replaces the selected company, on a screen that may be about another one. */
  subtitle?: string;
  /** At most two `IconButton`s. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const hasPreviousScreen = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0]?.key !== route.key,
  );
  const switcher = use(CompanySwitcherContext);

  return (
    <View style={[styles.header, !hasPreviousScreen && styles.rootHeader]}>
      {hasPreviousScreen && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="label" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        {switcher && !subtitle && (
          <Pressable
            role="button"
            aria-label={t('companies.change', { name: switcher.companyName })}
            onPress={switcher.onPress}
            style={({ pressed }) => [styles.switcher, pressed && styles.pressed]}
          >
            <AppText variant="label" tone="info" numberOfLines={1} style={styles.companyName}>
              {switcher.companyName}
            </AppText>
            <Icon source="chevron-down" size={18} color={colors.primary} />
          </Pressable>
        )}
      </View>
      {actions}
    </View>
  );
}

const TITLE_HEIGHT = 26;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: spacing.xs,
  },
  rootHeader: { paddingLeft: spacing.lg },
  titles: { flex: 1 },
  // The touch target extends over the title.
  switcher: {
    flexDirection: 'row',
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -TITLE_HEIGHT,
    paddingTop: TITLE_HEIGHT,
  },
  companyName: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
