import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange, KeyValueStore } from '../src/device/device';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeLocalFiles } from './fakeLocalFiles';

/** `sessionStorage` survives a reload and belongs to one tab, so each tab is a separate phone. */
const tabStore: KeyValueStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

const browserFiles: Pick<FileExchange, 'pickFile' | 'pickFiles' | 'shareFile'> = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0]?.file;
    return file && { name: file.name, content: file };
  },

  async pickFiles(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false, multiple: true });
    return (assets ?? []).flatMap(({ name, file }) => (file ? { name, content: file } : []));
  },

  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
  },
};

export function createBrowserDevice(): FakeDevice {
  const device = createFakeDevice();
  device.openedLink.setValue(location.href);
  // Removes `?code=`, so that a reload does not open a used code again.
  history.replaceState(null, '', location.pathname);

  // A phone keeps its token across launches.
  const { permission, token } = device.notifications;
  token.setValue(sessionStorage.getItem('pushToken') ?? token.getValue());
  sessionStorage.setItem('pushToken', token.getValue());
  permission.setValue('granted');

  const files = { ...device.files, ...browserFiles };
  return {
    ...device,
    languageCode: navigator.language.slice(0, 2),
    secureStore: tabStore,
    encryptedStore: tabStore,
    files,
    localFiles: createFakeLocalFiles(files),
  };
}
