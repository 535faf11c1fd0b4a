import { sectionLabels, sections, type Section } from '@deal-workspace/shared'
import { memo, useEffect, useRef, useState, type ReactElement } from 'react'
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

type Offsets = Partial<Record<Section, number>>

interface SectionTabProps extends Pick<SectionSwitcherProps, 'onChoose'> {
  section: Section
  isCurrent: boolean
  setOffsets(update: (known: Offsets) => Offsets): void
}

const SectionTab = memo(function SectionTab({
  section,
  isCurrent,
  onChoose,
  setOffsets,
}: SectionTabProps): ReactElement {
  const styles = useStyles()
  const palette = usePalette()
  const { icon, tone } = sectionLooks[section]
  return (
    <Tappable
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
})

export function SectionTabs({ current, onChoose }: SectionSwitcherProps): ReactElement {
  const styles = useStyles()
  const scroller = useRef<ScrollView>(null)
  const [offsets, setOffsets] = useState<Offsets>({})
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
        {sections.map((section) => (
          <SectionTab
            key={section}
            section={section}
            isCurrent={section === current}
            onChoose={onChoose}
            setOffsets={setOffsets}
          />
        ))}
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
