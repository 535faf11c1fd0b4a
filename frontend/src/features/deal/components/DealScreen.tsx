import { localityOf, sections } from '@deal-workspace/shared'
import { useLocalSearchParams } from 'expo-router'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Printer from 'lucide-react-native/icons/printer'
import { memo, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { goBack } from '@/components/navigation'
import { IconButton, Screen, ScreenHeader, Stack, useSheets } from '@/components/ui'
import { DealProvider, useDeal } from '@/features/current-deal'
import { GenerateSheet } from '@/features/generate'
import { StageStepper } from '@/features/stages'
import { PENDING_SYNC, useIsPending } from '@/features/sync'
import { makeStyles, size, space } from '@/theme'
import { CompanionPanel } from './CompanionPanel'
import { DealMenuSheet } from './DealMenuSheet'
import { SectionSwitcher } from './SectionSwitcher'

function AddressHeader(): ReactElement {
  const { property, transaction } = useDeal()
  const subtitle = [useIsPending(transaction.id) && PENDING_SYNC, localityOf(property)]
  const sheets = useSheets()
  return (
    <ScreenHeader
      title={property.address}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      onBack={() => goBack()}
    >
      <IconButton label="Generate" icon={Printer} onPress={() => sheets.open(<GenerateSheet />)} />
      <IconButton
        label="Deal menu"
        icon={EllipsisVertical}
        onPress={() => sheets.open(<DealMenuSheet />)}
      />
    </ScreenHeader>
  )
}

/** It stays as it is when the section changes. */
const AddressAndStage = memo(function AddressAndStage(): ReactElement {
  return (
    <>
      <AddressHeader />
      <StageStepper />
    </>
  )
})

export function DealScreen(): ReactElement {
  const styles = useStyles()
  const params = useLocalSearchParams<{ id: string; section: string }>()
  const current = sections.find((section) => section === params.section) ?? 'overview'
  const { width } = useWindowDimensions()
  const hasTwoPanes = width >= size.twoPaneWidth

  return (
    <DealProvider key={params.id} transactionId={params.id} isOnDealScreen>
      <Screen wide>
        <View style={styles.panes}>
          <Stack gap="none" grow>
            <AddressAndStage />
            <SectionSwitcher current={current} paneWidth={hasTwoPanes ? width / 2 : width} />
          </Stack>
          {hasTwoPanes && <View style={styles.hinge} />}
          {hasTwoPanes && <CompanionPanel />}
        </View>
      </Screen>
    </DealProvider>
  )
}

const useStyles = makeStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  hinge: { width: 1, marginHorizontal: space.sm, backgroundColor: palette.divider },
}))
