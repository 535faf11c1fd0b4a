import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, type ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { Button, Inline, messageOf, Notice, Sheet, Text, useThisSheet } from '@/components/ui'
import { sharePrintout } from '@/services/printer'
import { usePalette } from '@/theme'
import type { PrintoutSheetProps } from '../types'

/** Makes the PDF and goes straight on to the share sheet. */
export function PrintoutSheet({ title, compose, onHandedOver }: PrintoutSheetProps): ReactElement {
  const { accent } = usePalette()
  const { close } = useThisSheet()
  const isOpen = useRef(false)
  const { mutate: share, error } = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const printout = await compose()
      if (!isOpen.current) return
      await sharePrintout(printout)
      await onHandedOver?.()
      close()
    },
  })
  useEffect(() => {
    isOpen.current = true
    share()
    return () => {
      isOpen.current = false
    }
  }, [share])

  return (
    <Sheet title={title} footer={error && <Button label="Try again" onPress={() => share()} />}>
      {error ? (
        <Notice tone="bad" text={`The PDF could not be shared. (${messageOf(error)})`} />
      ) : (
        <Inline>
          <ActivityIndicator color={accent} />
          <Text>Making the PDF…</Text>
        </Inline>
      )}
    </Sheet>
  )
}
