import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import appIcon from '../../../assets/icon.png';
import { AppText } from '../../ui/AppText';
import { FormContent } from '../../ui/form/FormContent';
import { ConnectionBanner } from '../../ui/layout/ConnectionBanner';
import { spacing, useAppTheme } from '../../ui/theme';

interface BrandedPageProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of the sign-in and lock screens, which have the app's icon instead of a header. */
export function BrandedPage({ title, subtitle, children }: BrandedPageProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: colors.background }]}>
      <ConnectionBanner />
      <FormContent>
        <View style={styles.content}>
          <View style={styles.brand}>
            <Image source={appIcon} style={styles.icon} />
            <AppText role="heading" variant="figure" style={styles.text}>
              {title}
            </AppText>
            <AppText tone="neutral" style={styles.text}>
              {subtitle}
            </AppText>
          </View>
          {children}
        </View>
      </FormContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  icon: { width: 72, height: 72, borderRadius: spacing.lg, marginBottom: spacing.sm },
  text: { textAlign: 'center' },
});
