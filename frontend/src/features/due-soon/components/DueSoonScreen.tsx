import {
  dueSpanLabels,
  dueSpanOf,
  formatDate,
  keysOf,
  mayEditDeal,
  type DueSpan,
  type WallClock,
} from '@deal-workspace/shared'
import { router } from 'expo-router'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import type { ReactElement } from 'react'
import { routes } from '@/components/navigation'
import {
  Button,
  EmptyState,
  ListPage,
  Loaded,
  ReadOnly,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui'
import { useActor, useNow } from '@/features/workspace'
import { space } from '@/theme'
import { useDueItems, type DueItem } from '../hooks/useDueItems'
import { DueSoonRow } from './DueSoonRow'

function underHeadings(items: DueItem[], now: WallClock): (DueSpan | DueItem)[] {
  const spans = items.map((item) => dueSpanOf(item, now))
  return keysOf(dueSpanLabels).flatMap((span) => {
    const members = items.filter((_, position) => spans[position] === span)
    return members.length > 0 ? [span, ...members] : []
  })
}

function SpanHeading({ span, isFirst }: { span: DueSpan; isFirst: boolean }): ReactElement {
  return (
    <Text
      variant="label"
      level={2}
      tone={span === 'missed' ? 'bad' : undefined}
      style={!isFirst && { paddingTop: space.md }}
    >
      {dueSpanLabels[span]}
    </Text>
  )
}

function NothingDue(): ReactElement {
  return (
    <EmptyState
      icon={CalendarCheck}
      title="Nothing is due"
      text="Open deadlines and scheduled repairs from all your deals show here."
    >
      <Button label="Go to deals" onPress={() => router.navigate(routes.deals)} />
    </EmptyState>
  )
}

export function DueSoonScreen(): ReactElement {
  const now = useNow()
  const actor = useActor()
  const { query, showMore, setDone } = useDueItems()
  return (
    <Screen inTabs>
      <ScreenHeader title="Due soon" subtitle={formatDate(now.date, 'full')} />
      <Loaded query={query}>
        {(items) => (
          <ListPage
            data={underHeadings(items, now)}
            keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
            getItemType={(line) => typeof line}
            renderItem={({ item: line, index }) =>
              typeof line === 'string' ? (
                <SpanHeading span={line} isFirst={index === 0} />
              ) : (
                <ReadOnly value={!mayEditDeal(actor, line)}>
                  <DueSoonRow item={line} now={now} onTick={setDone} />
                </ReadOnly>
              )
            }
            onEndReached={showMore}
            ListEmptyComponent={NothingDue}
          />
        )}
      </Loaded>
    </Screen>
  )
}
