import type { Section } from '@deal-workspace/shared'
import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

interface OnFocusedRecordProps {
  section: Section
  onOpen(recordId: string): void
}

/** Answers `openRecord(section, recordId)`. It is a component, so that the URL re-renders only this. */
export function OnFocusedRecord({ section, onOpen }: OnFocusedRecordProps): null {
  const params = useLocalSearchParams<{ section: string; focus?: string }>()
  const recordId = params.section === section ? params.focus : undefined
  const open = useEffectEvent(onOpen)
  useEffect(() => {
    if (!recordId) return
    router.setParams({ focus: undefined })
    open(recordId)
  }, [recordId])
  return null
}
