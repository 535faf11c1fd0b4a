/** A mailed link signs in from a new tab. Returns how to stop listening. */
export function watchOtherTabs(storageKey: string, listener: () => void): () => void {
  const follow = ({ key }: StorageEvent): void => {
    if (key === storageKey) listener()
  }
  window.addEventListener('storage', follow)
  return () => window.removeEventListener('storage', follow)
}
