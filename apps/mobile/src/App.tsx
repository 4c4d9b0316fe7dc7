import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { DeviceContext, type Device } from './device/device';
import { CodeLinkProvider } from './features/auth/CodeLinkProvider';
import { SessionProvider } from './features/auth/session/SessionProvider';
import { RateSourceContext, type CreateRateSource } from './features/cfo/rates/rateSource';
import { createI18n } from './i18n/createI18n';
import { SignedInApp } from './navigation/SignedInApp';
import { SignedOutApp } from './navigation/SignedOutApp';
import { CrashScreen } from './ui/CrashScreen';
import { UiProvider } from './ui/UiProvider';

interface AppProps {
  device: Device;
  serverUrl: string;
  createRateSource: CreateRateSource;
}

export function App({ device, serverUrl, createRateSource }: AppProps): ReactNode {
  const [i18n] = useState(() => createI18n(device.languageCode));
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <UiProvider>
          <CodeLinkProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <SessionProvider serverUrl={serverUrl} signedOutContent={<SignedOutApp />}>
                <RateSourceContext value={createRateSource}>
                  <SignedInApp />
                </RateSourceContext>
              </SessionProvider>
            </ErrorBoundary>
          </CodeLinkProvider>
        </UiProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}
