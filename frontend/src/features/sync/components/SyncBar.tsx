import { countOf } from '@deal-workspace/shared'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button, Icon, Inline, showProblem, Text, useSheets } from '@/components/ui'
import { countLostChanges } from '@/database/queries/syncQueue'
import { useRead, useShownWorkspace } from '@/features/workspace'
import type { SyncHealth } from '@/services/syncing'
import { makeStyles, size, space } from '@/theme'
import { useSyncHealth } from '../hooks/useSync'
import { LostChangesSheet } from './LostChangesSheet'
import { SyncSheet } from './SyncStatus'

function useReadOnlyToast(forbidden: number | undefined): void {
  const before = useRef(forbidden)
  useEffect(() => {
    if (forbidden === undefined) return
    if (forbidden > (before.current ?? forbidden))
      showProblem('That is read-only for you, so your change was undone.')
    before.current = forbidden
  }, [forbidden])
}

/** A failure that trying again will not mend. */
function standstillOf({ problem }: SyncHealth): string | null {
  if (problem?.needsUpdate) return 'An update is needed to sync'
  return problem?.isForgotten ? 'This workspace is not syncing' : null
}

function Alert({ onShown }: { onShown(isShown: boolean): void }): ReactElement | null {
  const styles = useStyles()
  const sheets = useSheets()
  const { bottom, left, right } = useSafeAreaInsets()
  const standstill = useSyncHealth(standstillOf)
  const { data: lost } = useRead({ key: ['lostCount'], reads: ['sync'] }, ({ db }) =>
    countLostChanges(db),
  )
  useReadOnlyToast(lost?.forbidden)
  const count = lost?.all ?? 0
  const isShown = count > 0 || standstill !== null
  useEffect(() => {
    onShown(isShown)
    return () => onShown(false)
  }, [isShown, onShown])
  if (!isShown) return null

  return (
    <View style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <Inline style={styles.content}>
        <Icon shape={TriangleAlert} tone="warning" />
        <Text role="alert" variant="smallStrong" pinned style={styles.text}>
          {count > 0
            ? `${countOf(count, 'change')} of yours ${count === 1 ? 'was' : 'were'} not kept`
            : standstill}
        </Text>
        <Button
          compact
          variant="text"
          label={count > 0 ? 'Review' : 'Details'}
          onPress={() => sheets.open(count > 0 ? <LostChangesSheet /> : <SyncSheet />)}
        />
      </Inline>
    </View>
  )
}

/** Puts what the user must not miss under every screen, until it has been dealt with. */
export function SyncBar({ children }: { children: ReactNode }): ReactElement {
  const open = useShownWorkspace()?.open
  const insets = useSafeAreaInsets()
  const [isShown, setShown] = useState(false)
  // The bar then clears the home bar in the screens' place.
  const above = useMemo(() => (isShown ? { ...insets, bottom: 0 } : insets), [insets, isShown])
  return (
    <>
      <SafeAreaInsetsContext value={above}>{children}</SafeAreaInsetsContext>
      {open?.link && <Alert key={open.key} onShown={setShown} />}
    </>
  )
}

const useStyles = makeStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.warning, backgroundColor: palette.card },
  content: {
    width: '100%',
    maxWidth: size.readableWidth,
    alignSelf: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  text: { flex: 1 },
}))
