import { typedWholeNumber } from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { z } from 'zod'
import { Button, Sheet, TextField, useThisSheet } from '@/components/ui'

interface JumpSheetProps {
  pageCount: number
  onJump(page: number): void
}

export function JumpSheet({ pageCount, onJump }: JumpSheetProps): ReactElement {
  const { close } = useThisSheet()
  const [typed, setTyped] = useState('')
  const [error, setError] = useState<string>()

  function go(): void {
    const { data: page } = typedWholeNumber(z.int().min(1).max(pageCount)).safeParse(typed)
    if (page === undefined) return setError(`Enter a page from 1 to ${pageCount}.`)
    close()
    onJump(page)
  }

  return (
    <Sheet title="Go to page" footer={<Button label="Go" onPress={go} />}>
      <TextField
        autoFocus
        readOnly={false}
        label="Page"
        hint={`1 to ${pageCount}`}
        keyboardType="number-pad"
        enterKeyHint="go"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
    </Sheet>
  )
}
