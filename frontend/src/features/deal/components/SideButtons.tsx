import { sectionLabels, sections } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Icon, Tappable, Text } from '@/components/ui'
import { sectionLooks } from '@/features/current-deal'
import { radius, size, space, tint, usePalette } from '@/theme'
import type { SectionSwitcherProps } from './SectionTabs'

export function SideButtons({ current, onChoose }: SectionSwitcherProps): ReactElement {
  const palette = usePalette()
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.column}
    >
      <View role="tablist" style={styles.buttons}>
        {sections.map((section) => {
          const { icon, tone } = sectionLooks[section]
          const isCurrent = section === current
          const ink = isCurrent ? 'onAccent' : tone
          return (
            <Tappable
              key={section}
              role="tab"
              aria-label={sectionLabels[section]}
              aria-selected={isCurrent}
              onPress={() => onChoose(section)}
              style={[
                styles.button,
                { backgroundColor: isCurrent ? palette[tone] : tint(palette[tone]) },
              ]}
            >
              <Icon shape={icon} tone={ink} />
              <Text pinned variant="chip" tone={ink} style={styles.label}>
                {sectionLabels[section]}
              </Text>
            </Tappable>
          )
        })}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, flexShrink: 0 },
  buttons: { gap: space.xs, paddingVertical: space.md },
  button: {
    alignItems: 'center',
    gap: 2,
    minHeight: size.control,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderTopRightRadius: radius.input,
    borderBottomRightRadius: radius.input,
  },
  label: { fontSize: 11 },
})
