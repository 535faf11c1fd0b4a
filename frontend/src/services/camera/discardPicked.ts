import { File, Paths } from 'expo-file-system'

/**
 * The picker's copy holds the photo's location, and would outlive a deleted deal. For a file of
 * unknown type, Android gives the user's own instead, which must stay.
 */
export function discardPicked(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete()
}
