import {
  formatInstant,
  markSigner,
  moveSigner,
  removeSigner,
  signatureStatusLabels,
  stepsOf,
  wordingOf,
} from '@deal-workspace/shared'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import {
  Button,
  Choices,
  choicesFrom,
  Group,
  Inline,
  Sheet,
  Text,
  useThisSheet,
} from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'

export function SignerSheet({ stepId }: { stepId: string }): ReactElement {
  const deal = useDeal()
  const { close } = useThisSheet()
  const mark = useDealAction(markSigner)
  const move = useDealAction(moveSigner)
  const remove = useDealAction(removeSigner)
  const step = deal.signatureSteps.find(({ id }) => id === stepId)
  if (!step) {
    return <ClosesItself />
  }
  const { nameOf, timeZone } = wordingOf(deal)
  const { position, status, at } = step
  const signerCount = stepsOf(deal, step.documentId).length

  function removeAndClose(): Promise<unknown> {
    close()
    return remove({ stepId })
  }

  return (
    <Sheet
      title={nameOf('person', step.personId)}
      subtitle={nameOf('document', step.documentId)}
      footer={
        <Inline wrap>
          <Button edits variant="destructive" label="Remove signer" onPress={removeAndClose} />
          <Button grow label="Done" onPress={close} />
        </Inline>
      }
    >
      <Group title="Status">
        <Choices
          edits
          label="Status"
          choices={choicesFrom(signatureStatusLabels)}
          value={status}
          onChange={(chosen) => mark({ stepId, status: chosen })}
        />
        <Text variant="small">
          {at ? `Marked ${status} on ${formatInstant(at, timeZone)}` : 'Not sent yet'}
        </Text>
      </Group>
      {signerCount > 1 && (
        <Group title={`Signer ${position} of ${signerCount}`}>
          <Inline wrap>
            <Button
              edits
              grow
              compact
              variant="outline"
              icon={ArrowUp}
              label="Move earlier"
              disabled={position === 1}
              onPress={() => move({ stepId, position: position - 1 })}
            />
            <Button
              edits
              grow
              compact
              variant="outline"
              icon={ArrowDown}
              label="Move later"
              disabled={position === signerCount}
              onPress={() => move({ stepId, position: position + 1 })}
            />
          </Inline>
        </Group>
      )}
    </Sheet>
  )
}
