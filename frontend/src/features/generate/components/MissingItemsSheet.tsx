import { missingForClosing } from '@deal-workspace/shared'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import type { ReactElement } from 'react'
import { Button, Card, Icon, Inline, Sheet, Text, useThisSheet } from '@/components/ui'
import { useDeal, useDealLinks } from '@/features/current-deal'

export function MissingItemsSheet({ onGenerate }: { onGenerate(): void }): ReactElement {
  const missing = missingForClosing(useDeal())
  const { openRecord } = useDealLinks()
  const { close } = useThisSheet()
  function generate(): void {
    close()
    onGenerate()
  }
  return (
    <Sheet
      title="Still missing for closing"
      footer={
        <Inline wrap>
          <Button
            grow
            variant="outline"
            label="Open checklist"
            onPress={() => openRecord('checklist', 'closing')}
          />
          <Button grow label="Generate anyway" onPress={generate} />
        </Inline>
      }
    >
      <Text>If you generate the package now, every page is watermarked “Incomplete”.</Text>
      <Card role="list">
        {missing.map((text, position) => (
          <Inline key={position} alignTop role="listitem">
            <Icon shape={CircleDashed} tone="warning" />
            <Text variant="small" tone="body">
              {text}
            </Text>
          </Inline>
        ))}
      </Card>
    </Sheet>
  )
}
