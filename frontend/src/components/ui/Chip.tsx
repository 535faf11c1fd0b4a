import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, tint, usePalette, type Tone } from '@/theme'
import { Icon, type IconShape } from './Icon'
import { Text } from './Text'

export interface ChipProps {
  label: string
  tone?: Tone
  icon?: IconShape
}

export const Chip = memo(function Chip({
  label,
  tone = 'secondary',
  icon,
}: ChipProps): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: tint(usePalette()[tone]) }]}>
      {icon && <Icon shape={icon} tone={tone} size={12} />}
      <Text variant="chip" tone={tone}>
        {label}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
})
