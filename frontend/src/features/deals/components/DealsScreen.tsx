import {
  assigneeName,
  dealCardSources,
  keysOf,
  mayEdit,
  stageLabels,
  type Stage,
} from '@deal-workspace/shared'
import type { UseQueryResult } from '@tanstack/react-query'
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement } from 'react'
import { FilterBar } from '@/components/FilterBar'
import {
  Button,
  Checkbox,
  EmptyState,
  Fab,
  ListPage,
  Loaded,
  Screen,
  ScreenHeader,
  useSheets,
} from '@/components/ui'
import { countDealsByStage, listDealCards, type DealFilter } from '@/database'
import { SwitchWorkspaceButton } from '@/features/account'
import { EditsNeed } from '@/features/permissions'
import { NewPropertySheet } from '@/features/properties'
import { SyncButton } from '@/features/sync'
import { useGrowingList, useNow, useRead, useWorkspace } from '@/features/workspace'
import { DealListCard } from './DealListCard'
import { NoDealsYet } from './NoDealsYet'

const everything: DealFilter = { search: '', stage: null }

function useStageCounts(assignedUserId?: string): UseQueryResult<Partial<Record<Stage, number>>> {
  return useRead(
    { key: ['dealCounts', assignedUserId], reads: ['transaction'], keepsPrevious: true },
    ({ db }) => countDealsByStage(db, assignedUserId),
  )
}

function DealList(): ReactElement {
  const [filter, setFilter] = useState(everything)
  const { workspace, actor, teammates } = useWorkspace()
  const isShared = workspace.kind === 'shared'
  const { data: counts = {} } = useStageCounts(filter.assignedUserId)
  const now = useNow()
  const sheets = useSheets()
  const { query, showMore } = useGrowingList(
    { key: ['dealCards', filter], reads: dealCardSources },
    ({ db }, limit) => listDealCards(db, filter, limit),
  )
  const stageChoices = keysOf(stageLabels)
    .filter((stage) => counts[stage] || stage === filter.stage)
    .map((stage) => ({ value: stage, label: `${stageLabels[stage]} ${counts[stage] ?? 0}` }))

  return (
    <>
      <FilterBar<Stage>
        searchLabel={isShared ? 'Search deals' : 'Search address or person'}
        search={filter.search}
        onSearch={(search) => setFilter({ ...filter, search })}
        label="Stage"
        choices={stageChoices}
        value={filter.stage}
        onChange={(stage) => setFilter({ ...filter, stage })}
      >
        {isShared && (
          <Checkbox
            showsLabel
            label="Mine"
            checked={filter.assignedUserId !== undefined}
            onChange={(isMine) =>
              setFilter({ ...filter, assignedUserId: isMine ? actor.id : undefined })
            }
          />
        )}
      </FilterBar>
      <Loaded query={query}>
        {(cards) => (
          <ListPage
            data={cards}
            keyExtractor={(card) => card.transactionId}
            renderItem={({ item }) => (
              <DealListCard
                card={item}
                now={now}
                country={workspace.country}
                assignee={isShared ? assigneeName(item.assignedUserId, teammates) : null}
              />
            )}
            onEndReached={showMore}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="No deals match"
                text={
                  filter.assignedUserId
                    ? 'Only the deals that are assigned to you are shown.'
                    : 'Try another address, person or stage.'
                }
              >
                <Button
                  variant="outline"
                  label="Show all deals"
                  onPress={() => setFilter(everything)}
                />
              </EmptyState>
            }
          />
        )}
      </Loaded>
      <Fab
        edits
        label="Add property"
        icon={Plus}
        onPress={() => sheets.open(<NewPropertySheet />)}
      />
    </>
  )
}

export function DealsScreen(): ReactElement {
  const { workspace } = useWorkspace()
  const counts = useStageCounts()
  return (
    <Screen inTabs>
      <ScreenHeader
        title="Deals"
        subtitle={workspace.kind === 'shared' ? workspace.name : undefined}
      >
        <SwitchWorkspaceButton />
        <SyncButton />
      </ScreenHeader>
      <EditsNeed rule={mayEdit}>
        <Loaded query={counts}>
          {(byStage) => (Object.keys(byStage).length === 0 ? <NoDealsYet /> : <DealList />)}
        </Loaded>
      </EditsNeed>
    </Screen>
  )
}
