import type { Section } from '@deal-workspace/shared'
import { router } from 'expo-router'
import { useMemo } from 'react'
import { Dimensions } from 'react-native'
import { routes } from '@/components/navigation'
import { useSheets } from '@/components/ui'
import { showInCompanion, type CompanionChoice } from '@/stores/companion'
import { size } from '@/theme'
import { useDealPlace } from './useDeal'

export interface DealLinks {
  /** Shows a section and, where one is named, has it open that record. */
  openRecord(section: Section, recordId?: string): void
  openDocument(documentId: string, page?: number): void
  openPerson(personId: string): void
}

/** How one record leads to another, so that features need not import each other. It closes open sheets. */
export function useDealLinks(): DealLinks {
  const { transactionId, isOnDealScreen } = useDealPlace()
  const { closeAll } = useSheets()
  return useMemo(() => {
    function visit(route: string): void {
      closeAll()
      router.push(route)
    }
    function showBeside(choice: CompanionChoice, route: string): void {
      if (!isOnDealScreen || Dimensions.get('window').width < size.twoPaneWidth) return visit(route)
      closeAll()
      showInCompanion(transactionId, choice)
    }
    return {
      openRecord(section, recordId) {
        if (!isOnDealScreen) return visit(routes.deal(transactionId, section, recordId))
        closeAll()
        router.setParams({ section, focus: recordId })
      },
      openDocument: (documentId, page = 1) =>
        showBeside({ documentId, page }, routes.document(transactionId, documentId, page)),
      openPerson: (personId) => showBeside({ personId }, routes.person(personId)),
    }
  }, [closeAll, isOnDealScreen, transactionId])
}
