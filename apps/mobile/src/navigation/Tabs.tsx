import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompany } from '../features/companies/companyContext';
import { useAppTheme, type IconName } from '../ui/theme';
import { MoreScreen } from './MoreScreen';
import type { TabParamList } from './screenParams';
import { useSections } from './sections';
import { sectionComponents } from './SectionScreen';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const insets = useSafeAreaInsets();
  const company = useCompany();
  const { tabSections } = useSections();

  function getTabOptions(name: keyof TabParamList, icon: IconName): BottomTabNavigationOptions {
    const title = t(`common.sections.${name}`);
    return {
      title,
      tabBarAccessibilityLabel: title,
      tabBarButtonTestID: 'tab',
      tabBarIcon: ({ color }) => <Icon source={icon} size={24} color={color} />,
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [fonts.labelMedium, styles.label],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
      // A section's filters belong to one company. Home spans all of them.
      screenLayout={({ route, children }) => (
        <Fragment key={route.name === 'Home' ? undefined : company.id}>{children}</Fragment>
      )}
    >
      {tabSections.map(({ name, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={sectionComponents[name]}
          options={getTabOptions(name, icon)}
        />
      ))}
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={getTabOptions('More', 'dots-horizontal')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ label: { fontSize: 11, lineHeight: 14 } });
