import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from './device';

/** The URI of a local copy of `url`, which is deleted on unmount. Undefined while it downloads. */
export function useDownloadedFile(
  url: string,
  extension: string,
  onError: (error: unknown) => void,
): string | undefined {
  const { localFiles, generateUuid } = useDevice();
  const [fileUri, setFileUri] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const download = localFiles.downloadFile(url, `${generateUuid()}.${extension}`);
    download.then(setFileUri, (error: unknown) => reportError(error));
    return () => void download.then(localFiles.deleteFile, () => undefined);
  }, [localFiles, generateUuid, url, extension]);

  return fileUri;
}
