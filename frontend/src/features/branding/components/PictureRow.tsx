import { PHOTO_EXTENSION, setBranding } from '@deal-workspace/shared'
import ImageIcon from 'lucide-react-native/icons/image'
import Stamp from 'lucide-react-native/icons/stamp'
import X from 'lucide-react-native/icons/x'
import { use, type ReactElement } from 'react'
import { BrandPictures, IconButton, messageOf, Row, showProblem } from '@/components/ui'
import { useAction, useWorkspace } from '@/features/workspace'
import { pickPicture } from '@/services/camera'

const pictures = {
  logo: {
    title: 'Logo',
    icon: Stamp,
    use: 'In the app and on PDFs',
    shape: { longestSide: 800, format: 'png' },
    extension: 'png',
  },
  background: {
    title: 'Background image',
    icon: ImageIcon,
    use: 'Behind each screen',
    shape: { longestSide: 1600, format: 'jpeg' },
    extension: PHOTO_EXTENSION,
  },
} as const

export function PictureRow({ picture }: { picture: keyof typeof pictures }): ReactElement {
  const { workspace, open } = useWorkspace()
  const save = useAction(setBranding)
  const isLoaded = use(BrandPictures)[picture] !== undefined
  const { title, icon, shape, extension, use: purpose } = pictures[picture]
  const field = `${picture}Key` as const
  const isSet = workspace[field] !== null

  async function choose(): Promise<void> {
    try {
      const picked = await pickPicture(shape)
      if (picked) await open.files.keep(picked.bytes, extension, (key) => save({ [field]: key }))
    } catch (error) {
      showProblem(messageOf(error))
    }
  }
  const remove = (
    <IconButton
      edits
      icon={X}
      label={`Remove ${title.toLowerCase()}`}
      onPress={() => save({ [field]: null })}
    />
  )
  return (
    <Row
      edits
      icon={icon}
      title={title}
      subtitle={isSet ? (isLoaded ? purpose : 'Not on this device yet') : 'None'}
      after={isSet ? remove : undefined}
      onPress={choose}
    />
  )
}
