import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles, radius, tint } from '@/theme'
import { Button, Inline, Sheet, Stack, Text, useThisSheet } from '../ui'
import type { Progress } from './useJob'

interface JobProgressProps {
  title: string
  progress: Progress
}

/** The sheet of a job that is under way. Closing it stops the job. */
export function JobProgress({
  title,
  progress: { step, percent },
}: JobProgressProps): ReactElement {
  const styles = useStyles()
  const { close } = useThisSheet()
  return (
    <Sheet title={title} footer={<Button label="Stop" variant="outline" onPress={close} />}>
      <Stack gap="sm">
        <Inline>
          <Stack grow>
            <Text variant="strong">{step}</Text>
          </Stack>
          <Text variant="small">{percent}%</Text>
        </Inline>
        <View
          accessible
          role="progressbar"
          aria-label={step}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <Text variant="small">Keep the app open until this ends.</Text>
      </Stack>
    </Sheet>
  )
}

const useStyles = makeStyles((palette) => ({
  track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: tint(palette.accent) },
  bar: { height: 8, backgroundColor: palette.accent },
}))
