import FileUp from 'lucide-react-native/icons/file-up'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { Button, type ButtonProps } from '@/components/ui'
import type { PdfImport } from '../hooks/usePdfImport'

type ImportButtonProps = Pick<PdfImport, 'progress'> & Omit<ButtonProps, 'label'>

/** It shows its own progress: a line that came and went would move the list under the user's thumb. */
export function ImportButton({ progress, ...button }: ImportButtonProps): ReactElement {
  return (
    <Button
      {...button}
      edits
      icon={progress ? Hourglass : FileUp}
      label={progress ? `Importing ${progress.position} of ${progress.total}` : 'Import PDF'}
    />
  )
}
