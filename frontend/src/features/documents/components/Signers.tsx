import {
  addSigner,
  formatInstant,
  markSigner,
  signatureStatusLabels,
  stepsOf,
  wordingOf,
  type SignatureStep,
} from '@deal-workspace/shared'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState, type ReactElement } from 'react'
import { Button, Chip, Group, Inline, Row, RowCard, Text, useSheets } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'
import { PersonPickerSheet } from '@/features/people'
import { space } from '@/theme'
import { signerTones } from '../statusTones'
import { SignerSheet } from './SignerSheet'

// "Mark sent" turns into "Mark signed", which the second tap of a double tap would otherwise press.
const REST_AFTER_MARK_MS = 600

const usualNextStatus: Partial<Record<SignatureStep['status'], SignatureStep['status']>> = {
  pending: 'sent',
  sent: 'signed',
}

function SignerRow({ step }: { step: SignatureStep }): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const mark = useDealAction(markSigner)
  const name = wordingOf(deal).nameOf('person', step.personId)
  const next = usualNextStatus[step.status]
  const [isResting, setResting] = useState(false)

  async function markAndRest(status: SignatureStep['status']): Promise<void> {
    setResting(true)
    await mark({ stepId: step.id, status })
    setTimeout(() => setResting(false), REST_AFTER_MARK_MS)
  }

  return (
    <Row
      edits
      title={`${step.position}. ${name}`}
      onPress={() => sheets.open(<SignerSheet stepId={step.id} />)}
      after={
        next && (
          <Button
            edits
            compact
            variant="text"
            label={`Mark ${next}`}
            spokenLabel={`Mark ${next}: ${name}`}
            disabled={isResting}
            onPress={() => markAndRest(next)}
          />
        )
      }
    >
      <Inline wrap style={{ marginTop: space.xs, rowGap: space.xs }}>
        <Chip label={signatureStatusLabels[step.status]} tone={signerTones[step.status]} />
        {step.at && <Text variant="small">{formatInstant(step.at, deal.workspace.timeZone)}</Text>}
      </Inline>
    </Row>
  )
}

/** Who signs a document, in order, and how far each has got. */
export function Signers({ documentId }: { documentId: string }): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const add = useDealAction(addSigner)
  const steps = stepsOf(deal, documentId)
  const picker = (
    <PersonPickerSheet
      title="Choose a signer"
      role={deal.transaction.side}
      onPick={({ id }) => add({ documentId, personId: id })}
    />
  )
  return (
    <Group
      title="Signers"
      aside={
        <Button
          edits
          compact
          variant="text"
          icon={UserPlus}
          label="Add signer"
          onPress={() => sheets.open(picker)}
        />
      }
    >
      {steps.length > 0 && (
        <RowCard>
          {steps.map((step) => (
            <SignerRow key={step.id} step={step} />
          ))}
        </RowCard>
      )}
      <Text variant="small">
        This only records who has signed. The app sends no signing requests.
      </Text>
    </Group>
  )
}
