import { screen } from 'expo-router/testing-library'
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
