import { useEffect, useEffectEvent, type RefObject } from 'react'
import { AccessibilityInfo, BackHandler, type View } from 'react-native'

/** Moves a screen reader into the top sheet, and lets Android's back button dismiss it. */
export function useSheetKeys(
  panel: RefObject<View | null>,
  isTop: boolean,
  onDismiss: () => void,
): void {
  const dismiss = useEffectEvent(onDismiss)
  useEffect(() => {
    if (!isTop) return undefined
    if (panel.current) AccessibilityInfo.sendAccessibilityEvent(panel.current, 'focus')
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss()
      return true
    })
    return () => subscription.remove()
  }, [isTop, panel])
}
