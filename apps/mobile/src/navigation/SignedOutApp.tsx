import type { ReactNode } from 'react';
import { signedOutScreens } from '../features/auth/screens';
import { NavigationRoot } from './NavigationRoot';
import { renderScreens, Stack, stackScreenOptions } from './stack';

export function SignedOutApp(): ReactNode {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={stackScreenOptions}>
        {renderScreens(signedOutScreens)}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
