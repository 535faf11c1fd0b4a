import type { Section } from '@deal-workspace/shared'
import { router } from 'expo-router'

export const routes = {
  deals: '/',
  signIn: '/sign-in',
  workspaces: '/switch',
  members: '/members',
  workspaceActivity: '/activity',
  person: (personId: string): string => `/people/${personId}`,
  /** `recordId` opens that record once its section shows. */
  deal: (transactionId: string, section: Section = 'overview', recordId?: string): string =>
    `/deals/${transactionId}/${section}${recordId ? `?focus=${recordId}` : ''}`,
  document: (transactionId: string, documentId: string, page = 1): string =>
    `/deals/${transactionId}/read/${documentId}?page=${page}`,
}

/** A screen that was opened by its address has nothing behind it, and goes to `parent`. */
export function goBack(parent: string = routes.deals): void {
  if (router.canGoBack()) router.back()
  else router.replace(parent)
}

/** Leaves no screen to go back to, as when the workspace or the user changes. */
export function startOverAt(route: string): void {
  if (router.canDismiss()) router.dismissAll()
  router.replace(route)
}
