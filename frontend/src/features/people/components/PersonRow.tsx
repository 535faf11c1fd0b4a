import { callLink, personRoleLabels, type Person } from '@deal-workspace/shared'
import Phone from 'lucide-react-native/icons/phone'
import { use, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Cramped, IconButton, Inline, Stack, Tappable, Text } from '@/components/ui'
import { PendingSync } from '@/features/sync'
import { space } from '@/theme'
import { openContactLink } from '../openContactLink'
import { Avatar } from './Avatar'

interface PersonRowProps {
  person: Person
  /** Their part here, where it is not their usual role. */
  part?: string
  /** Another line, such as the detail that matched. */
  note?: string
  onPress?(): unknown
  /** Icon buttons at the end. */
  children?: ReactNode
}

export function PersonRow({ person, part, note, onPress, children }: PersonRowProps): ReactElement {
  const isCramped = use(Cramped)
  const content = (
    <>
      {!isCramped && <Avatar person={person} />}
      <Stack gap="none" grow>
        <Text variant="strong">{person.name}</Text>
        <Text variant="small">
          {[part ?? personRoleLabels[person.role], person.company].filter(Boolean).join(' · ')}
        </Text>
        {note ? <Text variant="small">{note}</Text> : null}
        <PendingSync alone id={person.id} />
      </Stack>
    </>
  )
  return (
    <Inline gap="none" style={styles.row}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.body}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {children}
    </Inline>
  )
}

export function CallButton({ person: { name, phone } }: { person: Person }): ReactElement | null {
  if (!phone) return null
  return (
    <IconButton
      label={`Call ${name}`}
      icon={Phone}
      tone="accent"
      onPress={() => openContactLink(callLink(phone))}
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: 12,
  },
})
