const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

const machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    // A test has only a copy of `process.env`, so the zone has to be changed from out here.
    this.global.setDeviceZone = (zone = machineZone) => {
      process.env.TZ = zone
    }
    // A native addon loads once per process, and keeps the classes of the first test file to load it.
    this.global.BetterSqlite = require('better-sqlite3')
  }
}
