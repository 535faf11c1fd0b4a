import type { Printout } from '@deal-workspace/shared'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, type ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { Button, Inline, messageOf, Notice, Sheet, Text, useThisSheet } from '@/components/ui'
import { printoutFile } from '@/services/printer'
import { shareFile } from '@/services/sharing'
import { usePalette } from '@/theme'
import type { PrintoutSheetProps } from '../types'
import { LacksNotice } from './LacksNotice'

/** Makes the PDF and goes straight on to the share sheet. Where a picture is missing, it asks first. */
export function PrintoutSheet({ title, compose, onHandedOver }: PrintoutSheetProps): ReactElement {
  const { accent } = usePalette()
  const { close } = useThisSheet()
  const isOpen = useRef(false)
  const {
    mutate: share,
    data: lacking,
    error,
  } = useMutation({
    networkMode: 'always',
    async mutationFn(accepted: Printout | null): Promise<Printout | null> {
      const printout = accepted ?? (await compose())
      if (!accepted && printout.lacks.length > 0) return printout
      const file = isOpen.current && (await printoutFile(printout))
      if (!file || !isOpen.current) return null
      await shareFile(file)
      await onHandedOver?.()
      close()
      return null
    },
  })
  useEffect(() => {
    isOpen.current = true
    share(null)
    return () => {
      isOpen.current = false
    }
  }, [share])

  if (error) {
    return (
      <Sheet title={title} footer={<Button label="Try again" onPress={() => share(null)} />}>
        <Notice tone="bad" text={`The PDF could not be shared. (${messageOf(error)})`} />
      </Sheet>
    )
  }
  if (lacking) {
    return (
      <Sheet title={title} footer={<Button label="Share anyway" onPress={() => share(lacking)} />}>
        <LacksNotice printout={lacking} onRetry={() => share(null)} />
      </Sheet>
    )
  }
  return (
    <Sheet title={title}>
      <Inline>
        <ActivityIndicator color={accent} />
        <Text>Making the PDF…</Text>
      </Inline>
    </Sheet>
  )
}
