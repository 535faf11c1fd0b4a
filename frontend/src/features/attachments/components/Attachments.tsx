import { attachmentsOf, type AttachmentOwner } from '@deal-workspace/shared'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ReactElement } from 'react'
import { ActivityIndicator, Linking } from 'react-native'
import {
  Button,
  Group,
  Inline,
  messageOf,
  Notice,
  Tappable,
  Text,
  useSheets,
} from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { CameraDenied } from '@/services/camera'
import { usePalette } from '@/theme'
import { useAttach } from '../hooks/useAttach'
import { AttachmentSheet } from './AttachmentSheet'
import { Thumbnail } from './Thumbnail'

const THUMBNAIL_SIDE = 76

/** A record's photos and files as tiles, each opening its full view. */
export function AttachmentTiles({ owner }: { owner: AttachmentOwner }): ReactElement | null {
  const attachments = attachmentsOf(useDeal(), owner)
  const sheets = useSheets()
  if (attachments.length === 0) return null
  return (
    <Inline wrap>
      {attachments.map((attachment) => (
        <Tappable
          key={attachment.id}
          aria-label={`Open ${attachment.name}`}
          onPress={() => sheets.open(<AttachmentSheet owner={owner} firstId={attachment.id} />)}
        >
          <Thumbnail attachment={attachment} side={THUMBNAIL_SIDE} />
        </Tappable>
      ))}
    </Inline>
  )
}

interface AttachmentsProps {
  owner: AttachmentOwner
  title?: string
  /** Shown until something is attached. */
  hint?: string
}

export function Attachments({
  owner,
  title = 'Photos and files',
  hint,
}: AttachmentsProps): ReactElement {
  const isEmpty = attachmentsOf(useDeal(), owner).length === 0
  const { fromCamera, fromPhotos, fromFiles, isBusy, problem } = useAttach(owner)
  const { accent } = usePalette()
  const source = { edits: true, compact: true, grow: true, variant: 'outline' } as const

  return (
    <Group
      title={title}
      aside={isBusy && <ActivityIndicator aria-label="Attaching" size={16} color={accent} />}
    >
      {isEmpty && hint ? <Text variant="small">{hint}</Text> : null}
      <AttachmentTiles owner={owner} />
      {problem ? (
        <Notice tone="bad" text={messageOf(problem)}>
          {problem instanceof CameraDenied && (
            <Button
              compact
              variant="outline"
              label="Enable in Settings"
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      ) : null}
      <Inline wrap>
        <Button {...source} icon={Camera} label="Camera" onPress={fromCamera} />
        <Button {...source} icon={Images} label="Photos" onPress={fromPhotos} />
        <Button {...source} icon={Paperclip} label="File" onPress={fromFiles} />
      </Inline>
    </Group>
  )
}
