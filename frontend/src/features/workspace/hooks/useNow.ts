import { wallClockAt, type Instant, type WallClock } from '@deal-workspace/shared'
import { useMemo, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useWorkspace } from './useWorkspace'

const CHECK_EVERY_MS = 15_000

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_EVERY_MS)
  const foreground = AppState.addEventListener('change', onTick)
  return () => {
    clearInterval(timer)
    foreground.remove()
  }
}

const currentMinute = (): Instant => `${new Date().toISOString().slice(0, 16)}:00.000Z`

/** The current instant, to the minute. */
export function useMinute(): Instant {
  return useSyncExternalStore(watchClock, currentMinute)
}

/** The date and time in the workspace's zone. Call it once per list, not per row. */
export function useNow(): WallClock {
  const minute = useMinute()
  const { timeZone } = useWorkspace().workspace
  return useMemo(() => wallClockAt(minute, timeZone), [minute, timeZone])
}
