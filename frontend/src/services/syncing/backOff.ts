const FIRST_WAIT_MS = 2000

/** Doubles with each failure. The spread keeps a team from returning to its server all at once. */
export function backOff(failures: number, longestMs: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), longestMs) * (1 - Math.random() / 4)
}
