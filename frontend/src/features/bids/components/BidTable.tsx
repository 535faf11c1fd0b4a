import {
  compareBids,
  countOf,
  formatMoney,
  listInWords,
  wordingOf,
  yetToReply,
  type BidRequest,
  type ComparedBid,
  type Finding,
} from '@deal-workspace/shared'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Button, Icon, Inline, Tappable, Text, useSheets } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { makeStyles, size, space } from '@/theme'
import { BidFormSheet } from './BidFormSheet'
import { BidMarks, marksOf } from './BidMarks'
import { BidSheet } from './BidSheet'

const DAYS_COLUMN_WIDTH = 44
const MOST_LEFT_OUT_NAMED = 2

function leftOutInWords(leftOut: readonly Finding[]): string {
  const named = leftOut.slice(0, MOST_LEFT_OUT_NAMED).map(({ title }) => title)
  const more = leftOut.length - named.length
  return `Leaves out ${listInWords(more > 0 ? [...named, `${more} more`] : named)}`
}

function useDaysColumn(): { width: number; textAlign: 'right'; flexShrink: 0 } {
  const { fontScale } = useWindowDimensions()
  return { width: DAYS_COLUMN_WIDTH * fontScale, textAlign: 'right', flexShrink: 0 }
}

const hasCents = ({ bid }: ComparedBid): boolean => bid.amountCents % 100 !== 0

interface BidLineProps {
  compared: ComparedBid
  /** Keeps the column's digits in line, or $1,200 would look smaller than $815.50. */
  showsCents: boolean
}

function BidLine({ compared, showsCents }: BidLineProps): ReactElement {
  const styles = useStyles()
  const daysColumn = useDaysColumn()
  const deal = useDeal()
  const sheets = useSheets()
  const { bid, leftOut, isLowest, isFastest } = compared
  const name = wordingOf(deal).nameOf('bid', bid.id)
  const amount = formatMoney(bid.amountCents, deal.workspace.country)
  const marks = marksOf(compared)
  const gap = leftOut.length > 0 ? leftOutInWords(leftOut) : null
  const spoken = [
    name,
    amount,
    countOf(bid.durationDays, 'day'),
    ...marks.map(({ label }) => label),
  ]
  return (
    <Tappable
      aria-label={[...spoken, gap].filter(Boolean).join(', ')}
      onPress={() => sheets.open(<BidSheet bidId={bid.id} />)}
      style={styles.line}
    >
      <Inline alignTop wrap style={styles.cells}>
        <Text tone={bid.status === 'rejected' ? 'secondary' : 'heading'} style={styles.name}>
          {name}
        </Text>
        <Text variant="strong" tone={isLowest ? 'accent' : undefined} style={styles.figure}>
          {showsCents && !hasCents(compared) ? `${amount}.00` : amount}
        </Text>
        <Text
          variant="strong"
          tone={isFastest ? 'violet' : undefined}
          style={[styles.figure, daysColumn]}
        >
          {bid.durationDays}
        </Text>
      </Inline>
      <BidMarks marks={marks} />
      {gap ? <Text variant="small">{gap}</Text> : null}
    </Tappable>
  )
}

/** A request's bids side by side, then who has not replied. It sits in a `RowCard`. */
export function BidTable({ request }: { request: BidRequest }): ReactElement {
  const styles = useStyles()
  const daysColumn = useDaysColumn()
  const deal = useDeal()
  const sheets = useSheets()
  const { nameOf } = wordingOf(deal)
  const rows = compareBids(deal, request)
  const record = (contractorId?: string): void =>
    sheets.open(<BidFormSheet bidRequestId={request.id} contractorId={contractorId} />)

  return (
    <View role="group" aria-label={`Bids for ${request.title}`}>
      {rows.length > 0 && (
        <Inline aria-hidden style={styles.head}>
          <Text pinned variant="label" style={styles.name}>
            From
          </Text>
          <Text pinned variant="label">
            Amount
          </Text>
          <Text pinned variant="label" style={daysColumn}>
            Days
          </Text>
        </Inline>
      )}
      {rows.map((compared) => (
        <BidLine key={compared.bid.id} compared={compared} showsCents={rows.some(hasCents)} />
      ))}
      {yetToReply(deal, request.id).map((id) => (
        <Tappable
          edits
          key={id}
          aria-label={`${nameOf('person', id)}: no reply yet. Record their bid`}
          onPress={() => record(id)}
          style={styles.line}
        >
          <Inline wrap style={styles.cells}>
            <Text tone="secondary" style={styles.name}>
              {nameOf('person', id)}
            </Text>
            <Text variant="small">No reply yet</Text>
            <Icon shape={ChevronRight} size={size.smallIcon} />
          </Inline>
        </Tappable>
      ))}
      <Button
        edits
        compact
        variant="text"
        icon={Plus}
        label="Record a bid"
        onPress={() => record()}
      />
    </View>
  )
}

const useStyles = makeStyles((palette) => {
  const ruled = { paddingHorizontal: space.md, borderBottomWidth: 1, borderColor: palette.divider }
  return {
    head: { ...ruled, paddingVertical: space.sm },
    line: { ...ruled, gap: space.xs, minHeight: size.target, paddingVertical: 10 },
    cells: { justifyContent: 'flex-end', rowGap: 0 },
    name: { flexGrow: 1, flexBasis: '35%' },
    figure: { fontVariant: ['tabular-nums'] },
  }
})
