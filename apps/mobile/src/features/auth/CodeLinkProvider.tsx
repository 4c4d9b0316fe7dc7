import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../../device/device';
import { useRequiredContext } from '../../useRequiredContext';

/** Android reports the launch link again each time it restores the app from the recent apps. */
export const REDEEMED_CODE_KEY = 'redeemedCode';

interface CodeLink {
  /** The code of an e-mailed link that opened the app, until a navigator has shown it. */
  linkedCode: string | null;
  clearLinkedCode(): void;
}

const CodeLinkContext = createContext<CodeLink | undefined>(undefined);

/** Sits above the navigators, so that signing in or out does not open the launch link again. */
export function CodeLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const [linkedCode, setLinkedCode] = useState<string | null>(null);
  useEffect(() => {
    return device.subscribeToLinks(async (url) => {
      const code = new URL(url).searchParams.get('code');
      if (code !== (await device.secureStore.getItem(REDEEMED_CODE_KEY))) setLinkedCode(code);
    });
  }, [device]);

  return (
    <CodeLinkContext value={{ linkedCode, clearLinkedCode: () => setLinkedCode(null) }}>
      {children}
    </CodeLinkContext>
  );
}

export function useCodeLink(): CodeLink {
  return useRequiredContext(CodeLinkContext, 'CodeLinkContext');
}
