import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import type { OpenWorkspace } from '../openWorkspace'
import { syncLoopOf } from './syncLoop'

// Left on, NetInfo polls a Google host. The workspace's own server is the only test that counts.
NetInfo.configure({ reachabilityShouldRun: () => false })

function onReconnect(listener: () => void): () => void {
  let network: string | null | undefined
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const before = network
    network = isConnected ? type : null
    if (network && before !== undefined && network !== before) listener()
  })
}

interface SyncListeners {
  onOutcome(hasSynced: boolean): void
  onRemoved(): void
}

/** Syncs a workspace now, after each write, on reconnect, on foreground and while open. Returns how to stop. */
export function keepInSync(
  open: OpenWorkspace,
  { onOutcome, onRemoved }: SyncListeners,
): () => void {
  const loop = syncLoopOf(open)
  if (!loop) return () => undefined
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void loop.syncNow()
  })
  const stops = [
    () => loop.stop(),
    () => foreground.remove(),
    onReconnect(() => void loop.syncNow()),
    loop.onSynced(() => onOutcome(true)),
    loop.health.subscribe(({ problem, isRemoved }) => {
      if (isRemoved) onRemoved()
      else if (problem) onOutcome(false)
    }),
  ]
  loop.start()
  return () => stops.forEach((stop) => stop())
}
