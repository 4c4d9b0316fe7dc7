import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// On Android both calls reject while the app has no activity, which must not fail `work`.
export async function keepScreenOn<Result>(work: () => Promise<Result>): Promise<Result> {
  const tag = randomUUID();
  await activateKeepAwakeAsync(tag).catch(() => undefined);
  try {
    return await work();
  } finally {
    await deactivateKeepAwake(tag).catch(() => undefined);
  }
}
