import type { ReactElement, ReactNode } from 'react'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { useThisSheet } from './sheetStack'
import { Text } from './Text'

interface ConfirmSheetProps {
  title: string
  text: string
  confirmLabel: string
  destructive?: boolean
  /** The sheet closes once this reports `ok`. */
  onConfirm(): Promise<{ ok: boolean }>
  children?: ReactNode
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  destructive,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactElement {
  const { close } = useThisSheet()
  async function confirm(): Promise<void> {
    if ((await onConfirm()).ok) close()
  }
  return (
    <Sheet
      title={title}
      footer={
        <Button
          label={confirmLabel}
          variant={destructive ? 'destructive' : 'filled'}
          onPress={confirm}
        />
      }
    >
      <Text>{text}</Text>
      {children}
    </Sheet>
  )
}
