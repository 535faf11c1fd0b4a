import { countOf, countryNames, type DateMove, type Workspace } from '@deal-workspace/shared'
import Users from 'lucide-react-native/icons/users'
import { useState, type ReactElement } from 'react'
import {
  Button,
  Choices,
  EmptyState,
  Field,
  messageOf,
  Notice,
  Sheet,
  showProblem,
  useSheets,
} from '@/components/ui'
import { DateMovesSheet } from '@/features/deadlines'
import { useWorkspace } from '@/features/workspace'
import { previewCopy, type CopyOrder } from '../copyDeals'
import { useCopyTargets } from '../hooks/useCopyTargets'
import { CopyReportSheet } from './CopyReportSheet'
import { DealChooser } from './DealChooser'

const TITLE = 'Copy to workspace'

function RegionDifferences({ from, to }: { from: Workspace; to: Workspace }): ReactElement | null {
  const text = [
    from.country !== to.country &&
      `${to.name} uses the holidays and currency of ${countryNames[to.country]}. Amounts are not converted.`,
    from.timeZone !== to.timeZone &&
      `Due dates and times will be read in ${to.timeZone}, not ${from.timeZone}.`,
  ]
    .filter(Boolean)
    .join(' ')
  return text ? <Notice tone="warning" text={text} /> : null
}

export function CopySheet(): ReactElement {
  const local = useWorkspace()
  const targets = useCopyTargets()
  const sheets = useSheets()
  const [targetKey, setTargetKey] = useState<string>()
  const [transactionIds, setTransactionIds] = useState<readonly string[]>([])
  const target = targets.find(({ open }) => open.key === targetKey) ?? targets[0]

  if (!target) {
    return (
      <Sheet title={TITLE}>
        <EmptyState
          icon={Users}
          title="No workspace to copy to"
          text="Sign in and open a shared workspace in which you can edit, then come back."
        />
      </Sheet>
    )
  }

  const order: CopyOrder = { source: local.open, target: target.open, transactionIds }
  const confirm = (moves: DateMove[]): Promise<boolean> =>
    new Promise((answer) =>
      sheets.open(<DateMovesSheet namesDeals moves={moves} onAnswer={answer} />),
    )
  const reportSheet = <CopyReportSheet order={order} targetName={target.workspace.name} />

  async function start(): Promise<void> {
    try {
      const moves = await previewCopy(order)
      if (moves.length > 0 && !(await confirm(moves))) return
      sheets.closeAll()
      sheets.open(reportSheet)
    } catch (error) {
      showProblem(`Nothing was copied. (${messageOf(error)})`)
    }
  }

  const count = transactionIds.length
  return (
    <Sheet
      tall
      title={TITLE}
      subtitle="Members will see each deal's people, files and trail."
      footer={
        <Button
          label={count > 0 ? `Copy ${countOf(count, 'deal')}` : 'Choose deals to copy'}
          disabled={count === 0}
          onPress={start}
        />
      }
    >
      <Field label="Copy to" hint="Local keeps its own copy. Later edits do not pass between them.">
        <Choices
          label="Copy to"
          choices={targets.map(({ open, workspace }) => ({
            value: open.key,
            label: workspace.name,
          }))}
          value={target.open.key}
          onChange={setTargetKey}
        />
      </Field>
      <RegionDifferences from={local.workspace} to={target.workspace} />
      <DealChooser chosenIds={transactionIds} onChange={setTransactionIds} />
    </Sheet>
  )
}
