import { dealCardSources, keysOf, stageLabels, type Stage } from '@deal-workspace/shared'
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement } from 'react'
import { FilterBar } from '@/components/FilterBar'
import {
  Button,
  EmptyState,
  Fab,
  ListPage,
  Loaded,
  Screen,
  ScreenHeader,
  useSheets,
} from '@/components/ui'
import { countDealsByStage, listDealCards, type DealFilter } from '@/database'
import { NewPropertySheet } from '@/features/properties'
import { useGrowingList, useNow, useRead, useWorkspace } from '@/features/workspace'
import { DealListCard } from './DealListCard'
import { NoDealsYet } from './NoDealsYet'

const everything: DealFilter = { search: '', stage: null }

function DealList({ counts }: { counts: Partial<Record<Stage, number>> }): ReactElement {
  const [filter, setFilter] = useState(everything)
  const { country } = useWorkspace().workspace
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
        searchLabel="Search address or person"
        search={filter.search}
        onSearch={(search) => setFilter({ ...filter, search })}
        label="Stage"
        choices={stageChoices}
        value={filter.stage}
        onChange={(stage) => setFilter({ ...filter, stage })}
      />
      <Loaded query={query}>
        {(cards) => (
          <ListPage
            data={cards}
            keyExtractor={(card) => card.transactionId}
            renderItem={({ item }) => <DealListCard card={item} now={now} country={country} />}
            onEndReached={showMore}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="No deals match"
                text="Try another address, person or stage."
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
  const counts = useRead({ key: ['dealCounts'], reads: ['transaction'] }, ({ db }) =>
    countDealsByStage(db),
  )
  return (
    <Screen inTabs>
      <ScreenHeader title="Deals" />
      <Loaded query={counts}>
        {(byStage) =>
          Object.keys(byStage).length === 0 ? <NoDealsYet /> : <DealList counts={byStage} />
        }
      </Loaded>
    </Screen>
  )
}
