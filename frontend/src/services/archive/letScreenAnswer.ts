const LONGEST_STRETCH_MS = 50

/** The most that is read, summed or written between two pauses. */
export const CHUNK_BYTES = 512 * 1024

let pausedAt = 0

/** A phone's file calls are synchronous, so without a pause no tap would be heard until the end. */
export async function letScreenAnswer(): Promise<void> {
  if (performance.now() - pausedAt < LONGEST_STRETCH_MS) return
  await new Promise((resume) => setTimeout(resume))
  pausedAt = performance.now()
}
