import { localityOf, sections } from '@deal-workspace/shared'
import { useLocalSearchParams } from 'expo-router'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import FileOutput from 'lucide-react-native/icons/file-output'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { goBack } from '@/components/navigation'
import { IconButton, Screen, ScreenHeader, Stack, useSheets } from '@/components/ui'
import { DealProvider, useDeal } from '@/features/current-deal'
import { GenerateSheet } from '@/features/generate'
import { StageStepper } from '@/features/stages'
import { makeStyles, size, space } from '@/theme'
import { CompanionPanel } from './CompanionPanel'
import { DealMenuSheet } from './DealMenuSheet'
import { SectionSwitcher } from './SectionSwitcher'

function AddressHeader(): ReactElement {
  const { property } = useDeal()
  const sheets = useSheets()
  return (
    <ScreenHeader title={property.address} subtitle={localityOf(property)} onBack={() => goBack()}>
      <IconButton
        label="Generate"
        icon={FileOutput}
        onPress={() => sheets.open(<GenerateSheet />)}
      />
      <IconButton
        label="Deal menu"
        icon={EllipsisVertical}
        onPress={() => sheets.open(<DealMenuSheet />)}
      />
    </ScreenHeader>
  )
}

export function DealScreen(): ReactElement {
  const styles = useStyles()
  const params = useLocalSearchParams<{ id: string; section: string }>()
  const current = sections.find((section) => section === params.section) ?? 'overview'
  const hasTwoPanes = useWindowDimensions().width >= size.twoPaneWidth

  return (
    <DealProvider key={params.id} transactionId={params.id} isOnDealScreen>
      <Screen wide>
        <View style={styles.panes}>
          <Stack gap="none" grow>
            <AddressHeader />
            <StageStepper />
            <SectionSwitcher current={current} />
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
