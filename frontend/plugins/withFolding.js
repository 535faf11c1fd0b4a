const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const foldChanges = ['screenSize', 'smallestScreenSize', 'screenLayout', 'density', 'fontScale']

/** Folding changes size and density, which would restart the activity and break an open picker. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$
    const handled = activity['android:configChanges'].split('|')
    activity['android:configChanges'] = [...new Set([...handled, ...foldChanges])].join('|')
    return mod
  })
