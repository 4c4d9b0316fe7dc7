import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomBytesAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { KeyValueStore } from '../device';

const DATABASE_CREDENTIALS_KEY = 'databaseCredentials';

// Readable while the screen is off, so that a token refresh in progress can finish.
const secureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, secureStoreOptions),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, secureStoreOptions),
  removeItem: (key) => SecureStore.deleteItemAsync(key, secureStoreOptions),
};

/**
 * The file name is stored with the key. A database restored from another phone's backup, whose key
 * is gone, is then never opened.
 */
async function getDatabaseCredentials(): Promise<{ fileName: string; key: string }> {
  const storedCredentials = await secureStore.getItem(DATABASE_CREDENTIALS_KEY);
  if (storedCredentials) return JSON.parse(storedCredentials);

  const credentials = {
    fileName: `store-${bytesToHex(await getRandomBytesAsync(4))}.db`,
    key: bytesToHex(await getRandomBytesAsync(32)),
  };
  await secureStore.setItem(DATABASE_CREDENTIALS_KEY, JSON.stringify(credentials));
  return credentials;
}

async function openEncryptedDatabase(): Promise<SQLiteDatabase> {
  const { fileName, key } = await getDatabaseCredentials();
  const database = await openDatabaseAsync(fileName);
  await database.execAsync(`pragma key = "x'${key}'"`);
  // Plain SQLite ignores `pragma key` and would store everything in clear.
  if (!(await database.getFirstAsync('pragma cipher_version'))) {
    throw new Error('expo-sqlite was built without useSQLCipher');
  }
  await database.execAsync('create table if not exists items (key text primary key, value text)');
  return database;
}

export function createEncryptedStore(): KeyValueStore {
  const pendingDatabase = openEncryptedDatabase();
  return {
    async getItem(key) {
      const database = await pendingDatabase;
      const row = await database.getFirstAsync<{ value: string }>(
        'select value from items where key = ?',
        key,
      );
      return row?.value ?? null;
    },
    async setItem(key, value) {
      const database = await pendingDatabase;
      await database.runAsync('replace into items (key, value) values (?, ?)', key, value);
    },
    async removeItem(key) {
      const database = await pendingDatabase;
      await database.runAsync('delete from items where key = ?', key);
    },
  };
}
