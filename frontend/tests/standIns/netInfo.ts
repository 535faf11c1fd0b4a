import { DeviceEventEmitter } from 'react-native'

let isConnected = true

/** Like iOS, it does not say whether the internet can be reached, which leaves that to NetInfo's poll. */
const currentState = () => ({ type: isConnected ? 'wifi' : 'none', isConnected, details: null })

export function setConnected(connected: boolean) {
  isConnected = connected
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', currentState())
}

const mockModule = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => currentState(),
}

jest.mock(
  '../../../node_modules/@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => mockModule,
)

beforeEach(() => setConnected(true))
