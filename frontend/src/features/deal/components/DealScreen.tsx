import { localityOf, sections, type Section } from '@deal-workspace/shared'
import { router, useLocalSearchParams } from 'expo-router'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import type { ReactElement } from 'react'
import { Carousel } from '@/components/carousel'
import { goBack } from '@/components/navigation'
import { IconButton, Screen, ScreenHeader, useSheets } from '@/components/ui'
import { DealProvider, useDeal } from '@/features/current-deal'
import { StageStepper } from '@/features/stages'
import { DealMenuSheet } from './DealMenuSheet'
import { SectionPage } from './SectionPage'
import { SectionTabs } from './SectionTabs'

function AddressHeader(): ReactElement {
  const { property } = useDeal()
  const sheets = useSheets()
  return (
    <ScreenHeader title={property.address} subtitle={localityOf(property)} onBack={() => goBack()}>
      <IconButton
        label="Deal menu"
        icon={EllipsisVertical}
        onPress={() => sheets.open(<DealMenuSheet />)}
      />
    </ScreenHeader>
  )
}

const show = (section: Section | undefined): void => router.setParams({ section })

export function DealScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; section: string }>()
  const current = sections.find((section) => section === params.section) ?? 'overview'
  const index = sections.indexOf(current)

  return (
    <DealProvider key={params.id} transactionId={params.id} isOnDealScreen>
      <Screen>
        <AddressHeader />
        <StageStepper />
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
      </Screen>
    </DealProvider>
  )
}
