import { use, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { makeStyles, size, space } from '@/theme'
import { Cramped } from './Layout'
import { Tappable } from './Tappable'
import { Text } from './Text'

export interface Choice<Value> {
  value: Value
  label: string
}

export function choicesFrom<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }))
}

export interface ChoicesProps<Value> {
  label: string
  choices: readonly Choice<Value>[]
  value: Value
  onChange(value: Value): unknown
  edits?: boolean
  /** One line that scrolls to the screen's edges, for filters. Otherwise the pills wrap. */
  scrolls?: boolean
}

/** One of a few options, as pills. */
export function Choices<Value>({
  label,
  choices,
  value,
  onChange,
  edits,
  scrolls,
}: ChoicesProps<Value>): ReactElement {
  const styles = useStyles()
  const gutter = use(Cramped) ? space.sm : space.md
  const pills = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scrolls ? { paddingHorizontal: gutter } : styles.wrapping]}
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-checked={isChosen}
            aria-label={choice.label}
            edits={edits}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isChosen && styles.chosen]}>
              <Text variant="smallStrong" tone={isChosen ? 'onAccent' : 'body'}>
                {choice.label}
              </Text>
            </View>
          </Tappable>
        )
      })}
    </View>
  )
  if (!scrolls) return pills
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -gutter }]}
    >
      {pills}
    </ScrollView>
  )
}

const useStyles = makeStyles((palette) => ({
  group: { flexDirection: 'row', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    // A full pill would cut into a label that wraps.
    borderRadius: size.control / 2,
    borderWidth: 1,
    borderColor: palette.controlOutline,
  },
  chosen: { backgroundColor: palette.accent, borderColor: palette.accent },
}))
