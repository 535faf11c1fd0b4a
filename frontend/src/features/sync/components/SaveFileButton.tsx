import { outgoingAttachment } from '@deal-workspace/shared'
import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'
import { Button, messageOf, showProblem } from '@/components/ui'
import { useOpenWorkspace } from '@/features/workspace'
import { shareFile } from '@/services/sharing'

/** Hands over the file of a change that did not stand. */
export function SaveFileButton(file: { fileKey: string; name: string }): ReactElement {
  const { files } = useOpenWorkspace()
  const save = (): Promise<void> =>
    files
      .read(file.fileKey)
      .then((bytes) => shareFile({ bytes, ...outgoingAttachment(file) }))
      .catch((error: unknown) => showProblem(`That could not be saved. ${messageOf(error)}`))
  return (
    <Button
      compact
      variant="text"
      icon={Download}
      label="Save file"
      spokenLabel={`Save file: ${file.name}`}
      onPress={save}
    />
  )
}
