/** A phone runs one copy of the app, so nothing else changes what it has stored. */
export const watchOtherTabs: (storageKey: string, listener: () => void) => () => void = () => () =>
  undefined
