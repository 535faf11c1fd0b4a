import {
  hasReached,
  isActiveStage,
  stageLabels,
  stagesAhead,
  stageSteps,
} from '@deal-workspace/shared'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Inline, Tappable, Text, useSheets } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { radius, size, space, usePalette } from '@/theme'
import { StageSheet } from './StageSheet'

export function StageStepper(): ReactElement {
  const { stage } = useDeal().transaction
  const palette = usePalette()
  const sheets = useSheets()
  const [next] = stagesAhead(stage)
  const tone = isActiveStage(stage) ? 'accent' : stage === 'closed' ? 'good' : 'bad'

  return (
    <Tappable
      edits
      aria-label={`Stage: ${stageLabels[stage]}`}
      onPress={() => sheets.open(<StageSheet />)}
      style={styles.stepper}
    >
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
        <Inline gap="none">
          <Text pinned variant="small">
            {next ? `Next: ${stageLabels[next]}` : 'Reopen'}
          </Text>
          <Icon shape={ChevronRight} size={size.smallIcon} />
        </Inline>
      </Inline>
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
