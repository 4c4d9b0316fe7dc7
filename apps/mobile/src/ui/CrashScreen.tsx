import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { FeedbackProvider } from './feedback/FeedbackProvider';
import { EmptyState } from './query/EmptyState';

/** Replaces the app after a rendering error, which would otherwise close it. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FeedbackProvider>
      <EmptyState
        icon="alert-circle-outline"
        message={t('common.errors.UNKNOWN')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </FeedbackProvider>
  );
}
