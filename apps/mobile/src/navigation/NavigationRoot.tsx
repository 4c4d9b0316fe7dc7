import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useCodeLink } from '../features/auth/CodeLinkProvider';
import { FeedbackProvider } from '../ui/feedback/FeedbackProvider';
import { useAppTheme } from '../ui/theme';

/** The navigation container, in the app's colors. It opens the code of an e-mailed link. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactNode {
  const { colors, dark } = useAppTheme();
  const { linkedCode, clearLinkedCode } = useCodeLink();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !linkedCode) return;
    navigationRef.navigate('EnterCode', { linkedCode });
    clearLinkedCode();
  }, [isReady, linkedCode, clearLinkedCode, navigationRef]);

  const navigationColors = {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.error,
  };

  return (
    <FeedbackProvider>
      <NavigationContainer
        ref={navigationRef}
        theme={{ ...DefaultTheme, dark, colors: navigationColors }}
        onReady={() => setIsReady(true)}
      >
        {children}
      </NavigationContainer>
    </FeedbackProvider>
  );
}
