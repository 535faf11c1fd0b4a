import { useEffect, useEffectEvent } from 'react'

// Leaves the frame time to reach the screen.
const DELAY_MS = 50

/** Runs `work` once what has been rendered is showing, and again for each new `step`. Null runs nothing. */
export function useAfterPaint(step: number | null, work: () => void): void {
  const run = useEffectEvent(work)
  useEffect(() => {
    if (step === null) return undefined
    let timer: ReturnType<typeof setTimeout> | undefined
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => run(), DELAY_MS)))
    return () => {
      cancelAnimationFrame(frame)
      clearTimeout(timer)
    }
  }, [step])
}
