import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { createContext, use, useRef, useState, type ReactElement, type RefObject } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { space } from '@/theme'
import { Cramped } from './Layout'
import { useAfterPaint } from './useAfterPaint'

const DRAW_DISTANCE = 500
// Each pass over the first rows forces a layout, and FlashList would take two rows a pass.
const fewerPasses = { initialDrawBatchSize: 6 }

type Measured = Pick<FlashListRef<unknown>, 'getLayout'>
const MeasuredList = createContext<RefObject<Measured | null>>({ current: null })

/** A row's size can arrive after the list has shrunk past it, which FlashList throws on (its issue 2291). */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }): ReactElement {
  const list = use(MeasuredList)
  return (
    <View {...view} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />
  )
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />
}

/** A `Page` for a list that can grow long: only the rows in view are drawn. */
export function ListPage<Item>(list: FlashListProps<Item>): ReactElement {
  const ref = useRef<FlashListRef<Item>>(null)
  // Rows beyond the screen's edge wait until those in view are showing.
  const [drawDistance, setDrawDistance] = useState(0)
  useAfterPaint(0, () => setDrawDistance(DRAW_DISTANCE))
  return (
    <MeasuredList value={ref}>
      <FlashList
        ref={ref}
        drawDistance={drawDistance}
        overrideProps={fewerPasses}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.padded, use(Cramped) && styles.cramped]}
        ListHeaderComponentStyle={styles.header}
        CellRendererComponent={Cell}
        ItemSeparatorComponent={RowGap}
        {...list}
      />
    </MeasuredList>
  )
}

const styles = StyleSheet.create({
  // Leaves room for a floating button under the last row.
  padded: { padding: space.md, paddingBottom: 88 },
  cramped: { paddingHorizontal: space.sm },
  rowGap: { height: space.sm },
  header: { paddingBottom: space.md },
})
