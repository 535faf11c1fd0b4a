import { join } from 'node:path'
import { Dimensions } from 'react-native'
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library'
import { setAppState } from '../standIns/appState'
import { closeDatabases } from '../standIns/sqlite'
import { setClock } from './clock'

type Name = string | RegExp

export const tap = async (name: Name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
export const choose = (name: Name) => tap(name, 'radio')
export const see = async (text: Name) => (await screen.findAllByText(text))[0]!
export const gone = (text: Name) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0))

export async function fill(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values))
    fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Goes to a section of the open deal, or to one of the home tabs. */
export async function openTab(name: string) {
  await tap(name, 'tab')
  await screen.findByRole('tab', { name, selected: true })
}

/** Folds or unfolds the phone. */
export const setWindowWidth = (width: number) =>
  Dimensions.set({ window: { width, height: 860, scale: 3, fontScale: 1 } })

export function launchApp(initialUrl = '/') {
  setWindowWidth(412)
  return renderRouter(join(__dirname, '../../src/app'), { initialUrl })
}

/** Opens a fresh install on the real routes and goes through onboarding. */
export async function startApp({ now }: { now?: string } = {}) {
  if (now) setClock(now)
  launchApp()
  await tap('Use on this device')
  await see('No properties yet')
}

/** Ends the app as the system would, with no warning. What is on the disk stays. */
export function quitApp() {
  screen.unmount()
  closeDatabases()
}

export function restartApp(url?: string) {
  quitApp()
  launchApp(url)
}

/** Leaves for another app, such as Settings, and comes back. */
export async function leaveAndReturn(meanwhile: () => void = () => undefined) {
  await act(async () => setAppState('background'))
  meanwhile()
  await act(async () => setAppState('active'))
}
