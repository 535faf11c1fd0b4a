import { dealCardSources, wordStageAndParties } from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { Button, Checkbox, Group, Loaded, Row, RowCard, SearchField, Text } from '@/components/ui'
import { listDealCards } from '@/database'
import { useRead } from '@/features/workspace'

const MOST_SHOWN = 50

interface DealChooserProps {
  chosenIds: readonly string[]
  onChange(ids: readonly string[]): void
}

export function DealChooser({ chosenIds, onChange }: DealChooserProps): ReactElement {
  const [search, setSearch] = useState('')
  const query = useRead(
    { key: ['dealsToCopy', search], reads: dealCardSources, keepsPrevious: true },
    ({ db }) => listDealCards(db, { search, stage: null }, MOST_SHOWN),
  )
  function choose(ids: string[], isChosen: boolean): void {
    const others = chosenIds.filter((id) => !ids.includes(id))
    onChange(isChosen ? [...others, ...ids] : others)
  }
  const shownIds = query.data?.map(({ transactionId }) => transactionId) ?? []
  const hasAll = shownIds.every((id) => chosenIds.includes(id))
  const allButton = (
    <Button
      compact
      variant="text"
      label={hasAll ? 'Clear' : 'Choose all shown'}
      onPress={() => choose(shownIds, !hasAll)}
    />
  )

  return (
    <Group title="Deals" aside={shownIds.length > 0 && allButton}>
      <SearchField label="Search address or person" value={search} onChange={setSearch} />
      <Loaded query={query}>
        {(cards) =>
          cards.length === 0 ? (
            <Text variant="small">{search ? 'No deals match.' : 'Local has no deals yet.'}</Text>
          ) : (
            <RowCard>
              {cards.map((card) => {
                const { transactionId, address } = card
                const subtitle = wordStageAndParties(card)
                return (
                  <Row
                    key={transactionId}
                    title={address}
                    subtitle={subtitle}
                    before={
                      <Checkbox
                        label={`${address}, ${subtitle}`}
                        checked={chosenIds.includes(transactionId)}
                        onChange={(isChosen) => choose([transactionId], isChosen)}
                      />
                    }
                  />
                )
              })}
            </RowCard>
          )
        }
      </Loaded>
      {shownIds.length === MOST_SHOWN && (
        <Text variant="small">Search to find any other deal.</Text>
      )}
    </Group>
  )
}
