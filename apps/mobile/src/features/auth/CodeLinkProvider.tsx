import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../../device/device';
import { useRequiredContext } from '../../useRequiredContext';
import { isCodeRedeemed } from './redeemedCode';

interface CodeLink {
  /** The code of a link that opened the app, until a navigator has shown it. */
  linkedCode: string | null;
  setLinkedCode(code: string): void;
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
      if (code && !(await isCodeRedeemed(device, code))) setLinkedCode(code);
    });
  }, [device]);

  return (
    <CodeLinkContext
      value={{ linkedCode, setLinkedCode, clearLinkedCode: () => setLinkedCode(null) }}
    >
      {children}
    </CodeLinkContext>
  );
}

export function useCodeLink(): CodeLink {
  return useRequiredContext(CodeLinkContext, 'CodeLinkContext');
}
