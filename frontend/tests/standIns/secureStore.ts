/** The keychain, which a reinstall does not wipe. */
const mockKeychain = new Map<string, string>()
export { mockKeychain as keychain }

// Only the native module is replaced, so the library still refuses bad keys and values.
jest.mock('../../../node_modules/expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => void mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => void mockKeychain.delete(key),
}))

beforeEach(() => mockKeychain.clear())
