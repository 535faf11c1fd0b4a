import type { DealDocument } from '@deal-workspace/shared'
import { messageOf, showProblem } from '@/components/ui'
import { useOpenWorkspace } from '@/features/workspace'
import { shareFile } from '@/services/sharing'

/** Shares the file exactly as it came, named after its title. */
export function useShareDocument(): (document: DealDocument) => Promise<void> {
  const { files } = useOpenWorkspace()
  return async ({ fileKey, title }) => {
    try {
      const bytes = await files.read(fileKey)
      await shareFile({ bytes, name: `${title}.pdf`, mimeType: 'application/pdf' })
    } catch (error) {
      showProblem(`"${title}" could not be shared. (${messageOf(error)})`)
    }
  }
}
