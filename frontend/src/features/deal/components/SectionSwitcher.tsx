import { sections, type Section } from '@deal-workspace/shared'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Carousel } from '@/components/carousel'
import { Cramped } from '@/components/ui'
import { useDeviceSettings } from '@/stores/deviceSettings'
import { SectionPage } from './SectionPage'
import { SectionTabs } from './SectionTabs'
import { SideButtons } from './SideButtons'

// Side buttons take about 70 of this.
const NARROWEST_ROOMY_PANE = 350

const show = (section: Section | undefined): void => router.setParams({ section })

interface SwitcherProps {
  current: Section
  paneWidth: number
}

/** The deal's sections, in a carousel or behind side buttons as Settings says. */
export function SectionSwitcher({ current, paneWidth }: SwitcherProps): ReactElement {
  const navStyle = useDeviceSettings((settings) => settings.navStyle)
  const index = sections.indexOf(current)

  if (navStyle === 'side_buttons') {
    return (
      <View style={{ flex: 1, flexDirection: 'row' }}>
        <SideButtons current={current} onChoose={show} />
        <Cramped value={paneWidth < NARROWEST_ROOMY_PANE}>
          <SectionPage key={current} section={current} isCurrent isNear />
        </Cramped>
      </View>
    )
  }
  return (
    <>
      <SectionTabs current={current} onChoose={show} />
      <Carousel index={index} onIndexChange={(position) => show(sections[position])}>
        {sections.map((section, position) => (
          <SectionPage
            key={section}
            section={section}
            isCurrent={position === index}
            isNear={Math.abs(position - index) <= 1}
          />
        ))}
      </Carousel>
    </>
  )
}
