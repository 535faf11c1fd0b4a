import House from 'lucide-react-native/icons/house'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { Button, Card, EmptyState, Page, useSheets } from '@/components/ui'
import { NewPropertySheet } from '@/features/properties'
import { SampleDealButton } from './SampleDealButton'

export function NoDealsYet(): ReactElement {
  const sheets = useSheets()
  return (
    <Page>
      <Card>
        <EmptyState
          icon={House}
          title="No properties yet"
          text="Add a property to follow its deal from first offer to closing."
        >
          <Button
            edits
            label="Add property"
            icon={Plus}
            onPress={() => sheets.open(<NewPropertySheet />)}
          />
          <SampleDealButton />
        </EmptyState>
      </Card>
    </Page>
  )
}
