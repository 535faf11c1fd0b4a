import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { radius, tint, usePalette } from '@/theme'
import { Icon } from './Icon'
import { Inline, Stack } from './Layout'
import { Text } from './Text'

const icons = { accent: Info, good: CircleCheck, warning: TriangleAlert, bad: CircleAlert }

export interface NoticeProps {
  tone?: keyof typeof icons
  text: string
  /** What to do about it. */
  children?: ReactNode
}

export function Notice({ tone = 'accent', text, children }: NoticeProps): ReactElement {
  const palette = usePalette()
  return (
    // Straight on the light canvas, a warm tint turns grey.
    <View style={{ borderRadius: radius.input, backgroundColor: palette.card }}>
      <Inline
        alignTop
        role={tone === 'bad' ? 'alert' : undefined}
        style={{
          padding: 12,
          borderRadius: radius.input,
          borderWidth: 1,
          borderColor: tint(palette[tone]),
          backgroundColor: tint(palette[tone]),
        }}
      >
        <Icon shape={icons[tone]} tone={tone} />
        <Stack gap="sm" grow>
          <Text variant="small" tone="body">
            {text}
          </Text>
          {children}
        </Stack>
      </Inline>
    </View>
  )
}
