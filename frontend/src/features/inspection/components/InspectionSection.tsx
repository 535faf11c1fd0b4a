import { anyFinding, filterFindings, worstFirst, type Deal } from '@deal-workspace/shared'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import { useMemo, useState, type ReactElement } from 'react'
import { Button, EmptyState, Fab, ListPage, Page, Stack, useSheets } from '@/components/ui'
import { OnFocusedRecord, sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'
import { useSelection } from '../hooks/useSelection'
import { CreditsCard } from './CreditsCard'
import { FindingCard } from './FindingCard'
import { FindingFilters } from './FindingFilters'
import { FindingSheet } from './FindingSheet'
import { NewFindingSheet } from './NewFindingSheet'
import { SelectionBar } from './SelectionBar'

const { icon } = sectionLooks.inspection

function latestReportId({ documents }: Deal): string | null {
  const reports = documents
    .filter(({ category, status }) => category === 'inspection' && status !== 'void')
    .sort((left, right) => left.uploadedAt.localeCompare(right.uploadedAt))
  return reports.at(-1)?.id ?? null
}

function NoFindings({ onAdd }: { onAdd(): void }): ReactElement {
  const reportId = latestReportId(useDeal())
  const { openDocument, openRecord } = useDealLinks()
  return (
    <Page>
      <CreditsCard />
      <EmptyState
        icon={icon}
        title="No findings yet"
        text="Add findings as you read the inspection report, and each one keeps its page."
      >
        <Button edits icon={Plus} label="Add finding" onPress={onAdd} />
        <Button
          variant="text"
          label={reportId ? 'Read the report' : 'Go to Documents'}
          onPress={() => (reportId ? openDocument(reportId) : openRecord('documents'))}
        />
      </EmptyState>
    </Page>
  )
}

function FindingList({ onAdd }: { onAdd(): void }): ReactElement {
  const { findings } = useDeal()
  const [filter, setFilter] = useState(anyFinding)
  const selection = useSelection()
  const shown = useMemo(() => worstFirst(filterFindings(findings, filter)), [findings, filter])
  return (
    <>
      <ListPage
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FindingCard finding={item} selection={selection} />}
        ListHeaderComponentStyle={null}
        ListHeaderComponent={
          <Stack gap="sm">
            <CreditsCard />
            <FindingFilters filter={filter} onChange={setFilter}>
              {!selection.isOn && (
                <Button
                  edits
                  compact
                  variant="text"
                  icon={ListChecks}
                  label="Select"
                  onPress={() => selection.select([])}
                />
              )}
            </FindingFilters>
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState icon={icon} title="No findings match" text="The filters hide them all.">
            <Button variant="outline" label="Clear filters" onPress={() => setFilter(anyFinding)} />
          </EmptyState>
        }
      />
      {selection.isOn ? (
        <SelectionBar selection={selection} shownIds={shown.map(({ id }) => id)} />
      ) : (
        <Fab edits label="Add finding" icon={Plus} onPress={onAdd} />
      )}
    </>
  )
}

export function InspectionSection(): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const add = (): void => sheets.open(<NewFindingSheet documentId={latestReportId(deal)} />)
  return (
    <>
      <OnFocusedRecord
        section="inspection"
        onOpen={(id) => sheets.open(<FindingSheet findingId={id} />)}
      />
      {deal.findings.length === 0 ? <NoFindings onAdd={add} /> : <FindingList onAdd={add} />}
    </>
  )
}
