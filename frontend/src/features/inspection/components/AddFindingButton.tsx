import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { Button, useSheets } from '@/components/ui'
import { NewFindingSheet } from './NewFindingSheet'

interface AddFindingButtonProps {
  documentId: string
  page: number
}

/** For the viewer: records a finding on the page that is showing. */
export function AddFindingButton(source: AddFindingButtonProps): ReactElement {
  const sheets = useSheets()
  return (
    <Button
      edits
      compact
      icon={Plus}
      label="Add finding"
      onPress={() => sheets.open(<NewFindingSheet {...source} />)}
    />
  )
}
