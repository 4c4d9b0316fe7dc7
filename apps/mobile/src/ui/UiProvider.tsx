import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { darkTheme, lightTheme, type IconName } from './theme';

// Icons are decorative: the control around one carries the label.
function renderIcon({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}): ReactNode {
  return <MaterialCommunityIcons name={name as IconName} color={color} size={size} aria-hidden />;
}

const paperSettings = { icon: renderIcon };

export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
        <KeyboardProvider>
          <PaperProvider theme={theme} settings={paperSettings}>
            <StatusBar style="auto" />
            {children}
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
