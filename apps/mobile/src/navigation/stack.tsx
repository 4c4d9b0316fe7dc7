import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import type { ScreenParams, ScreenProps, StackParamList } from './screenParams';

type Screens = { [Name in keyof ScreenParams]?: ComponentType<ScreenProps<Name>> };

export const Stack = createNativeStackNavigator<StackParamList>();

/** Each screen draws its own header. On iOS, a full-screen back swipe would take a chart's drag. */
export const stackScreenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export function renderScreens(screens: Screens): ReactNode {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name as keyof ScreenParams}
      component={component as ComponentType}
    />
  ));
}
