const { cp } = require('node:fs/promises')
const { join } = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

const withFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest
      await cp(join(projectRoot, 'assets/android'), join(platformProjectRoot, 'app/src/main/res'), {
        recursive: true,
      })
      return mod
    },
  ])

const withBackupRules = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
    return mod
  })

/** Adds `assets/android`: the reminders' status bar icon, and backup rules that cover the deals. */
module.exports = (config) => withBackupRules(withFiles(config))
