const { dirname, join, relative } = require('node:path')
const { withPlugins } = require('expo/config-plugins')

const libraries = join(
  dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
)

/** Notifee ships its core as a local Maven repository, which Gradle looks for from `android/app`. */
module.exports = (config) => {
  const extraMavenRepos = [relative(join(__dirname, '../android/app'), libraries)]
  return withPlugins(config, [['expo-build-properties', { android: { extraMavenRepos } }]])
}
