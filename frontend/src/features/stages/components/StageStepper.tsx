import {
  hasReached,
  isActiveStage,
  mayEditDeal,
  stageLabels,
  stagesAhead,
  stageSteps,
  whyReadOnly,
} from '@deal-workspace/shared'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Inline, Tappable, Text, useSheets } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { ReadOnlyNote } from '@/features/permissions'
import { useWorkspace } from '@/features/workspace'
import { radius, size, space, usePalette } from '@/theme'
import { StageSheet } from './StageSheet'

function Progress({ children }: { children: ReactNode }): ReactElement {
  const { stage } = useDeal().transaction
  const palette = usePalette()
  const tone = isActiveStage(stage) ? 'accent' : stage === 'closed' ? 'good' : 'bad'
  return (
    <>
      <Inline gap="xs">
        {stageSteps.map((step) => (
          <View
            key={step}
            style={[
              styles.step,
              { backgroundColor: hasReached(stage, step) ? palette[tone] : palette.cardOutline },
            ]}
          />
        ))}
      </Inline>
      <Inline spread wrap>
        <Text pinned variant="smallStrong" tone={tone}>
          {stageLabels[stage]}
        </Text>
        {children}
      </Inline>
    </>
  )
}

/** Above every section, so it is also where a read-only deal says why. */
export function StageStepper(): ReactElement {
  const { transaction } = useDeal()
  const { actor, teammates } = useWorkspace()
  const sheets = useSheets()
  const [next] = stagesAhead(transaction.stage)

  if (!mayEditDeal(actor, transaction)) {
    return (
      <View style={styles.stepper}>
        <Progress>
          <ReadOnlyNote pinned text={whyReadOnly(actor, transaction, teammates)} />
        </Progress>
      </View>
    )
  }
  return (
    <Tappable
      aria-label={`Stage: ${stageLabels[transaction.stage]}`}
      onPress={() => sheets.open(<StageSheet />)}
      style={styles.stepper}
    >
      <Progress>
        <Inline gap="none">
          <Text pinned variant="small">
            {next ? `Next: ${stageLabels[next]}` : 'Reopen'}
          </Text>
          <Icon shape={ChevronRight} size={size.smallIcon} />
        </Inline>
      </Progress>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  stepper: {
    justifyContent: 'center',
    gap: 6,
    minHeight: size.target,
    paddingHorizontal: space.md,
  },
  step: { flex: 1, height: 5, borderRadius: radius.pill },
})
