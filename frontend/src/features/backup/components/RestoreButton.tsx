import type { ReactElement } from 'react'
import { Button } from '@/components/ui'
import { useChooseBackup } from '../hooks/useChooseBackup'

export function RestoreButton(): ReactElement {
  return <Button label="Restore from a backup" variant="text" onPress={useChooseBackup()} />
}
