import { AppState, type AppStateStatus } from 'react-native'

const listeners = new Set<(state: AppStateStatus) => void>()

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state
  for (const listener of [...listeners]) listener(state)
}

AppState.addEventListener = (event, listener) => {
  if (event === 'change') listeners.add(listener)
  return { remove: () => void listeners.delete(listener) }
}

beforeEach(() => setAppState('active'))
