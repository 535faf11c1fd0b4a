import {
  attachmentsOf,
  formatInstant,
  outgoingAttachment,
  removeAttachment,
  type Attachment,
  type AttachmentOwner,
} from '@deal-workspace/shared'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import {
  ConfirmSheet,
  IconButton,
  Inline,
  Sheet,
  Text,
  useSheets,
  messageOf,
  showProblem,
} from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'
import { useOpenWorkspace } from '@/features/workspace'
import { shareFile } from '@/services/sharing'
import { FullView } from './FullView'

function RemoveAttachmentSheet({ attachment }: { attachment: Attachment }): ReactElement {
  const remove = useDealAction(removeAttachment)
  return (
    <ConfirmSheet
      destructive
      title={`Remove ${attachment.name}?`}
      text="It is deleted from this deal. This cannot be undone."
      confirmLabel="Remove"
      onConfirm={() => remove({ attachmentId: attachment.id })}
    />
  )
}

interface AttachmentSheetProps {
  owner: AttachmentOwner
  firstId: string
}

/** The full view, which steps through the record's other attachments. */
export function AttachmentSheet({ owner, firstId }: AttachmentSheetProps): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const { files } = useOpenWorkspace()
  const [shownId, show] = useState<string | undefined>(firstId)
  const all = attachmentsOf(deal, owner)
  const place = all.findIndex(({ id }) => id === shownId)
  const attachment = all[place]
  if (!attachment) return <ClosesItself />

  const share = (): Promise<void> =>
    files
      .read(attachment.fileKey)
      .then((bytes) => shareFile({ bytes, ...outgoingAttachment(attachment) }))
      .catch((error: unknown) => showProblem(`That could not be shared. ${messageOf(error)}`))

  const footer = (
    <Inline spread>
      <Inline gap="xs">
        <IconButton
          label="Previous"
          icon={ChevronLeft}
          disabled={place === 0}
          onPress={() => show(all[place - 1]?.id)}
        />
        <Text variant="smallStrong">{`${place + 1} of ${all.length}`}</Text>
        <IconButton
          label="Next"
          icon={ChevronRight}
          disabled={place === all.length - 1}
          onPress={() => show(all[place + 1]?.id)}
        />
      </Inline>
      <Inline gap="xs">
        <IconButton label={`Share ${attachment.name}`} icon={Share} onPress={share} />
        <IconButton
          edits
          label={`Remove ${attachment.name}`}
          icon={Trash}
          tone="bad"
          onPress={() => sheets.open(<RemoveAttachmentSheet attachment={attachment} />)}
        />
      </Inline>
    </Inline>
  )

  return (
    <Sheet
      tall
      title={attachment.name}
      subtitle={`Added ${formatInstant(attachment.createdAt, deal.workspace.timeZone)}`}
      footer={footer}
    >
      <FullView key={attachment.id} attachment={attachment} />
    </Sheet>
  )
}
