import { createContext, use, useRef, type ReactElement, type ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

/** True where the user may look but not edit. Fields and controls marked `edits` then disable. */
export const ReadOnly = createContext(false)

export interface TapProps {
  /** Where it returns a promise, further taps are ignored until that settles. */
  onPress(): unknown
  disabled?: boolean
  /** The control leads to a write. */
  edits?: boolean
}

export interface TappableProps
  extends TapProps, Omit<PressableProps, keyof TapProps | 'style' | 'children'> {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function Tappable({
  onPress,
  disabled,
  edits,
  style,
  ...rest
}: TappableProps): ReactElement {
  const isReadOnly = use(ReadOnly)
  const isDisabled = Boolean(disabled) || (isReadOnly && Boolean(edits))
  const isBusy = useRef(false)

  function press(): void {
    if (isBusy.current) return
    const work = onPress()
    if (!(work instanceof Promise)) return
    isBusy.current = true
    void work.finally(() => (isBusy.current = false))
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, isDisabled && { opacity: 0.45 }]}
      {...rest}
    />
  )
}
