import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement, ReactNode } from 'react'
import { IconButton, Inline, useSheets } from '@/components/ui'

interface RecordToolsProps {
  noun: string
  editSheet: ReactElement
  deleteSheet: ReactElement
  /** The record's chips. */
  children: ReactNode
}

/** The first line of a record's sheet: what state it is in, with Edit and Delete opposite. */
export function RecordTools({
  noun,
  editSheet,
  deleteSheet,
  children,
}: RecordToolsProps): ReactElement {
  const { open } = useSheets()
  return (
    <Inline gap="none" style={{ marginRight: -12, marginVertical: -8 }}>
      <Inline grow wrap>
        {children}
      </Inline>
      <IconButton
        edits
        label={`Edit ${noun}`}
        icon={Pencil}
        tone="accent"
        onPress={() => open(editSheet)}
      />
      <IconButton
        edits
        label={`Delete ${noun}`}
        icon={Trash}
        tone="secondary"
        onPress={() => open(deleteSheet)}
      />
    </Inline>
  )
}
