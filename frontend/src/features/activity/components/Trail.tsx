import { formatDate, trailByDay, type DateString, type TrailRun } from '@deal-workspace/shared'
import { useMemo, type ReactElement } from 'react'
import { EmptyState, ListPage, Loaded, Text } from '@/components/ui'
import { listActivity, type TrailFilter } from '@/database'
import { sectionLooks } from '@/features/current-deal'
import { useGrowingList, useWorkspace } from '@/features/workspace'
import { space } from '@/theme'
import { TrailEntry } from './TrailEntry'

/** Activity entries, newest first, under their days. */
export function Trail({
  filter,
  header,
}: {
  filter: TrailFilter
  header?: ReactElement
}): ReactElement {
  const { timeZone } = useWorkspace().workspace
  const { transactionId } = filter
  const { query, showMore } = useGrowingList(
    { key: ['activity', filter], transactionId },
    ({ db }, limit) => listActivity(db, filter, limit),
  )
  const items = useMemo(
    () =>
      trailByDay(query.data ?? [], timeZone).flatMap(
        ({ date, runs }): (DateString | TrailRun)[] => [date, ...runs],
      ),
    [query.data, timeZone],
  )

  return (
    <Loaded query={query}>
      {() => (
        <ListPage
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item[0].id)}
          getItemType={(item) => typeof item}
          renderItem={({ item, index }) =>
            typeof item === 'string' ? (
              <Text variant="label" level={2} style={index > 0 && { marginTop: space.md }}>
                {formatDate(item, 'full')}
              </Text>
            ) : (
              <TrailEntry run={item} timeZone={timeZone} showsAddress={transactionId === null} />
            )
          }
          onEndReached={showMore}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              icon={sectionLooks.activity.icon}
              title="Nothing here yet"
              text="Each change is listed as you make it, with who made it and when."
            />
          }
        />
      )}
    </Loaded>
  )
}
