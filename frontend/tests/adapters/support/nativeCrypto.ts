/** expo-crypto on Node's AES-GCM. jest-expo's mock encrypts nothing. */
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

const AESEncryptionKey = {
  generate: async () => ({ encoded: async () => randomBytes(32).toString('hex') }),
  import: async (hex: string) => Buffer.from(hex, 'hex'),
};

const AESSealedData = { fromCombined: (combined: Uint8Array) => combined };

async function aesEncryptAsync(plaintext: Uint8Array, key: Buffer) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key, iv);
  const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
  return { combined: async () => new Uint8Array(Buffer.concat(parts)) };
}

async function aesDecryptAsync(combined: Uint8Array, key: Buffer) {
  const decipher = createDecipheriv('aes-256-gcm', key, combined.subarray(0, IV_LENGTH));
  decipher.setAuthTag(combined.subarray(-TAG_LENGTH));
  const ciphertext = combined.subarray(IV_LENGTH, -TAG_LENGTH);
  return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}

/** Extends the mock from tests/setup.ts, which is loaded before a test file could replace it. */
export function installNativeCrypto(): void {
  const implementation = { AESEncryptionKey, AESSealedData, aesEncryptAsync, aesDecryptAsync };
  Object.assign(jest.requireMock('expo-crypto'), implementation);
}
