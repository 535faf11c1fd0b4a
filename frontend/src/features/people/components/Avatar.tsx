import type { Person, PersonRole } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui'
import { radius, tint, usePalette, type Tone } from '@/theme'

const roleTones: Record<PersonRole, Tone> = {
  buyer: 'accent',
  seller: 'violet',
  agent: 'teal',
  lender: 'lime',
  inspector: 'pink',
  contractor: 'orange',
  title: 'indigo',
  attorney: 'cyan',
  other: 'secondary',
}

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(' ').map(([letter]) => letter)
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase()
}

export function Avatar({ person, large }: { person: Person; large?: boolean }): ReactElement {
  const tone = roleTones[person.role]
  const side = large ? 64 : 36
  return (
    <View
      aria-hidden
      style={{
        width: side,
        height: side,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tint(usePalette()[tone]),
      }}
    >
      <Text variant={large ? 'title' : 'chip'} tone={tone} allowFontScaling={false}>
        {initialsOf(person.name)}
      </Text>
    </View>
  )
}
