export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** Instants are stored as ISO text in UTC, which sorts alike in both databases. */
export function fromNow(milliseconds: number): string {
  return new Date(Date.now() + milliseconds).toISOString()
}

export function now(): string {
  return fromNow(0)
}
