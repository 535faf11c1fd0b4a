import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { makeStyles, radius, space } from '@/theme'
import { Notice } from './Notice'

export function showDone(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: 2500 })
}

export function showProblem(text: string): void {
  Toast.show({ type: 'error', text1: text, visibilityTime: 7000 })
}

function Message({ type, text1 = '', isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles()
  if (!isVisible) return null
  return (
    <View role={type === 'error' ? undefined : 'status'} aria-live="polite" style={styles.toast}>
      <Notice tone={type === 'error' ? 'bad' : 'good'} text={text1} />
    </View>
  )
}

const config: ToastConfig = {
  success: (toast) => <Message {...toast} />,
  error: (toast) => <Message {...toast} />,
}

export function Toasts(): ReactElement {
  return <Toast config={config} swipeable={false} topOffset={useSafeAreaInsets().top + space.sm} />
}

const useStyles = makeStyles((palette) => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    pointerEvents: 'none',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.controlOutline,
  },
}))
