import type { TermChange } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Card, Group, Inline, Stack, Text } from '@/components/ui'

export function TermChangeLines({ changes }: { changes: readonly TermChange[] }): ReactElement {
  return (
    <Stack gap="xs">
      {changes.map(({ name, from, to }) => (
        <Inline key={name} spread wrap style={{ rowGap: 0 }}>
          <Text variant="small">{name}</Text>
          <Text variant="smallStrong">
            {from !== null && <Text variant="small">{`${from} → `}</Text>}
            {to}
          </Text>
        </Inline>
      ))}
    </Stack>
  )
}

/** A titled card of old and new values. It is left out where there are none. */
export function TermChangesGroup({
  title,
  changes,
}: {
  title: string
  changes: readonly TermChange[]
}): ReactElement | null {
  if (changes.length === 0) return null
  return (
    <Group title={title}>
      <Card>
        <TermChangeLines changes={changes} />
      </Card>
    </Group>
  )
}
