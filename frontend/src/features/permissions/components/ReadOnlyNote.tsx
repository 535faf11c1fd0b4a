import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { Icon, Inline, Text } from '@/components/ui'
import { size } from '@/theme'

interface ReadOnlyNoteProps {
  text: string
  /** It stands in a bar that does not scroll. */
  pinned?: boolean
}

/** Says why the controls around it are disabled. */
export function ReadOnlyNote({ text, pinned }: ReadOnlyNoteProps): ReactElement {
  return (
    <Inline style={{ flexShrink: 1 }}>
      <Icon shape={Lock} size={size.smallIcon} />
      <Text variant="small" pinned={pinned} style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Inline>
  )
}
