import { screen, waitFor } from 'expo-router/testing-library'
import { pendingReminders } from '../standIns/notifee'
import { choose, fill, gone, openTab, tap } from './app'

/** From the Deals List, adds a property and lands on its Overview. */
export async function addProperty(address = '12 Alder Lane') {
  await tap('Add property')
  await fill({ 'Street address': address, City: 'Austin' })
  await tap('Save property')
  await screen.findByRole('button', { name: 'Stage: Offer' })
}

export async function moveToStage(stage: string) {
  await tap(/^Stage:/)
  await choose(stage)
  await tap(`Move to ${stage}`)
  await screen.findByRole('button', { name: `Stage: ${stage}` })
}

/** Fills in Terms by label and saves. */
export async function enterTerms(values: Record<string, string>) {
  await openTab('Terms')
  await fill(values)
  await tap('Save terms')
  await gone('Save terms')
}

export const remindedAddresses = () => pendingReminders().map(({ body }) => body!.split(' · ')[1])

export async function addDealWithReminder(address: string) {
  await addProperty(address)
  await enterTerms({ 'Acceptance date': '2025-03-03', 'Inspection days': '10' })
  await waitFor(() => expect(remindedAddresses()).toContain(address))
}
