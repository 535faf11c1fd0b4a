import { useEffect, useEffectEvent, useState, type RefObject } from 'react'
import type { View } from 'react-native'

/** Moves the focus into the top sheet and back out again, and lets Escape dismiss it. */
export function useSheetKeys(
  panel: RefObject<View | null>,
  isTop: boolean,
  onDismiss: () => void,
): void {
  const dismiss = useEffectEvent(onDismiss)
  const [opener] = useState(() => document.activeElement as HTMLElement | null)

  useEffect(() => {
    const element = panel.current as unknown as HTMLElement | null
    if (!element?.contains(document.activeElement)) element?.focus({ preventScroll: true })
    return () => opener?.focus({ preventScroll: true })
  }, [opener, panel])

  useEffect(() => {
    if (!isTop) return undefined
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') dismiss()
    }
    // Text inputs stop key events from bubbling.
    document.addEventListener('keydown', onKey, { capture: true })
    return () => document.removeEventListener('keydown', onKey, { capture: true })
  }, [isTop])
}
