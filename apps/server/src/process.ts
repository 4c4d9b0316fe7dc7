import type { Api } from './http/api';

/** Runs an entry point. A failure prints one line and exits with status 1. */
export function runEntryPoint(main: () => Promise<void>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    // A refused connection to a host with several addresses has a code and no message.
    console.error(error.message || error.code);
    process.exit(1);
  });
}

/** Finishes the requests and jobs in progress before the process exits. */
export function closeOnSignals(api: Api): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => api.close());
}
