import { sectionLabels, sections, type Section } from '@deal-workspace/shared'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { Icon, Tappable, Text } from '@/components/ui'
import { sectionLooks } from '@/features/current-deal'
import { makeStyles, size, space, usePalette } from '@/theme'

// Keeps part of the previous tab in view, as a sign that the row scrolls.
const LEAD = 96

export interface SectionSwitcherProps {
  current: Section
  onChoose(section: Section): void
}

export function SectionTabs({ current, onChoose }: SectionSwitcherProps): ReactElement {
  const styles = useStyles()
  const palette = usePalette()
  const scroller = useRef<ScrollView>(null)
  const [offsets, setOffsets] = useState<Partial<Record<Section, number>>>({})
  const { width } = useWindowDimensions()
  const offset = offsets[current] ?? 0

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, offset - LEAD) })
  }, [offset, width])

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View role="tablist" style={styles.tabs}>
        {sections.map((section) => {
          const isCurrent = section === current
          const { icon, tone } = sectionLooks[section]
          return (
            <Tappable
              key={section}
              role="tab"
              aria-label={sectionLabels[section]}
              aria-selected={isCurrent}
              onPress={() => onChoose(section)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsets((known) => ({ ...known, [section]: layout.x }))
              }
              style={[styles.tab, isCurrent && { borderColor: palette[tone] }]}
            >
              <Icon shape={icon} tone={isCurrent ? tone : 'secondary'} size={size.smallIcon} />
              <Text variant="smallStrong" tone={isCurrent ? 'heading' : 'secondary'}>
                {sectionLabels[section]}
              </Text>
            </Tappable>
          )
        })}
      </View>
    </ScrollView>
  )
}

const useStyles = makeStyles((palette) => ({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: palette.divider },
  tabs: { flexDirection: 'row', paddingHorizontal: space.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.control,
    paddingHorizontal: 12,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
}))
