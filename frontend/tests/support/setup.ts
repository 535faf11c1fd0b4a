import { configure } from '@testing-library/react-native'
import { useAccount } from '@/services/account'
import { formDrafts } from '@/stores/formDrafts'
import { moveDeviceTo } from './clock'

// Screens settle by themselves as SQLite answers, and tests wait for what a user would see.
configure({ asyncUtilTimeout: 30_000 })

const logError = console.error
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) logError(...parts)
}

beforeEach(() => {
  jest.useFakeTimers()
  moveDeviceTo('America/Chicago')
  formDrafts.clear()
  useAccount.setState(useAccount.getInitialState())
})
afterAll(() => {
  jest.useRealTimers()
  moveDeviceTo(undefined)
})
