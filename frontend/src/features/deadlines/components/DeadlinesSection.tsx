import {
  countUnitLabels,
  inDueOrder,
  liveDeadlines,
  milestonesOnOffer,
  rollApplies,
  standingOf,
  type CountRoll,
  type Standing,
} from '@deal-workspace/shared'
import Calculator from 'lucide-react-native/icons/calculator'
import Milestone from 'lucide-react-native/icons/milestone'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { Button, EmptyState, Group, Inline, Page, Row, RowCard, useSheets } from '@/components/ui'
import { OnFocusedRecord, sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'
import { CalendarButton, ReminderPermissionNotice } from '@/features/reminders'
import { useNow } from '@/features/workspace'
import { CountingSheet } from './CountingSheet'
import { DeadlineFormSheet } from './DeadlineFormSheet'
import { DeadlineRow } from './DeadlineRow'
import { DeadlineSheet } from './DeadlineSheet'
import { MilestonesSheet } from './MilestonesSheet'

const groups: [title: string, standings: Standing[]][] = [
  ['Missed', ['missed']],
  ['Upcoming', ['upcoming']],
  ['Waiting for a date', ['undated']],
  ['No longer tracked', ['lapsed']],
  ['Finished', ['done', 'waived']],
]

const rollSummaries: Record<CountRoll, string> = {
  none: 'A weekend or holiday date stays',
  next: 'A weekend or holiday date moves later',
  previous: 'A weekend or holiday date moves earlier',
}

function NoDeadlinesYet(): ReactElement {
  const { openRecord } = useDealLinks()
  return (
    <EmptyState
      icon={sectionLooks.deadlines.icon}
      title="No deadlines yet"
      text="Each contingency and the closing date in Terms becomes a deadline here."
    >
      <Button variant="text" label="Go to Terms" onPress={() => openRecord('terms')} />
    </EmptyState>
  )
}

export function DeadlinesSection(): ReactElement {
  const deal = useDeal()
  const now = useNow()
  const sheets = useSheets()
  const deadlines = inDueOrder(deal.deadlines)
  const live = liveDeadlines(deal)
  const { countUnit, countRoll } = deal.terms
  return (
    <Page>
      <OnFocusedRecord
        section="deadlines"
        onOpen={(deadlineId) => sheets.open(<DeadlineSheet deadlineId={deadlineId} />)}
      />
      <Inline wrap>
        <Button
          edits
          compact
          grow
          icon={Plus}
          label="Add deadline"
          onPress={() => sheets.open(<DeadlineFormSheet />)}
        />
        {milestonesOnOffer(deal).length > 0 && (
          <Button
            edits
            compact
            grow
            variant="outline"
            icon={Milestone}
            label="Usual milestones"
            onPress={() => sheets.open(<MilestonesSheet />)}
          />
        )}
      </Inline>
      {live.length > 0 && <ReminderPermissionNotice />}
      {deadlines.length === 0 && <NoDeadlinesYet />}
      {groups.map(([title, standings]) => {
        const members = deadlines.filter((one) => standings.includes(standingOf(one, deal, now)))
        return (
          members.length > 0 && (
            <Group key={title} title={title}>
              <RowCard screenful={5}>
                {members.map((deadline) => (
                  <DeadlineRow key={deadline.id} deadline={deadline} now={now} />
                ))}
              </RowCard>
            </Group>
          )
        )
      })}
      <CalendarButton compact label="Add all to Calendar" deadlines={live} />
      <Group title="Counting">
        <RowCard>
          <Row
            edits
            icon={Calculator}
            tone={sectionLooks.deadlines.tone}
            title={countUnitLabels[countUnit]}
            subtitle={rollApplies(countUnit) ? rollSummaries[countRoll] : null}
            onPress={() => sheets.open(<CountingSheet />)}
          />
        </RowCard>
      </Group>
    </Page>
  )
}
