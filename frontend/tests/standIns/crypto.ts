import { createHash, randomFillSync, randomUUID } from 'node:crypto'

const mockModule = {
  randomUUID,
  getRandomValues: randomFillSync,
  digest(algorithm: string, output: Uint8Array, data: Uint8Array) {
    output.set(createHash(algorithm.replace('-', '')).update(data).digest())
  },
}

jest.mock('../../../node_modules/expo-crypto/build/ExpoCrypto', () => mockModule)
