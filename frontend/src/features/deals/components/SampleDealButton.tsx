import { loadSampleDeal } from '@deal-workspace/shared'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { routes } from '@/components/navigation'
import { Button, messageOf, showProblem } from '@/components/ui'
import { useAction, useOpenWorkspace } from '@/features/workspace'
import { drawSampleReport } from '../drawSampleReport'

export function SampleDealButton(): ReactElement {
  const { files } = useOpenWorkspace()
  const load = useAction(loadSampleDeal)
  const [isLoading, setLoading] = useState(false)

  async function loadSample(): Promise<void> {
    setLoading(true)
    try {
      const report = await drawSampleReport()
      const outcome = await files.keep(report, 'pdf', (fileKey) =>
        load({ fileKey, byteSize: report.byteLength }),
      )
      if (outcome.ok) router.push(routes.deal(outcome.result))
    } catch (error) {
      showProblem(`The sample could not be stored. (${messageOf(error)})`)
    } finally {
      setLoading(false)
    }
  }

  return (
    <Button
      edits
      variant="text"
      label="Load a sample deal"
      disabled={isLoading}
      onPress={loadSample}
    />
  )
}
