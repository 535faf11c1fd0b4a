import { messageOf, showProblem, useSheets } from '@/components/ui'
import { pickFiles } from '@/services/picker'
import { RestoreSheet } from '../components/RestoreSheet'

export function useChooseBackup(): () => Promise<void> {
  const sheets = useSheets()
  return async () => {
    try {
      // Any type is offered, since a renamed backup may have lost its extension.
      const [picked] = await pickFiles()
      if (picked) sheets.open(<RestoreSheet picked={picked} />)
    } catch (error) {
      showProblem(`That file could not be opened. ${messageOf(error)}`)
    }
  }
}
