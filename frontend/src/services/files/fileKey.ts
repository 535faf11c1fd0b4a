import { CryptoDigestAlgorithm, digest } from 'expo-crypto'
import type { Bytes } from './types'

export async function fileKeyOf(bytes: Bytes, extension: string): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))
  return `${Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('')}.${extension}`
}

/** Whether these are the bytes that the key was made from. */
export async function isIntact(key: string, bytes: Bytes): Promise<boolean> {
  return key.startsWith(await fileKeyOf(bytes, ''))
}
