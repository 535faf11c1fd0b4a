import Constants from 'expo-constants'

/** The server that this build was made for. Empty where it was made for none. */
export function defaultServer(): string {
  return (Constants.expoConfig?.extra?.serverUrl as string | undefined) ?? ''
}
