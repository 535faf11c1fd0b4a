import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import plugins from 'expo/config-plugins.js'

const { AndroidConfig, XML } = plugins

const iosPermissions = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  // For the development client to find Metro. Its build phase strips it from a release.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
]

const androidPermissions = [
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_CALENDAR',
  // expo-image-picker refuses to open the camera without it on Android 9 and earlier.
  'WRITE_EXTERNAL_STORAGE',
]

export function checkIosProject(folder: string): void {
  const plist = readFileSync(join(folder, 'DealWorkspace/Info.plist'), 'utf8')
  const reasons = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*)</g)]
  assert.deepEqual(reasons.map(([, key]) => key).sort(), iosPermissions)
  for (const [, key, reason = ''] of reasons)
    assert.doesNotMatch(reason, /^Allow /, `${key} has a library's stock wording`)
  assert.match(
    plist,
    /<key>UISupportedInterfaceOrientations<\/key>\s*<array>(\s*<string>\w+<\/string>){4}/,
    'An orientation is locked on iOS',
  )
}

type Manifest = Awaited<ReturnType<typeof AndroidConfig.Manifest.readAndroidManifestAsync>>

function checkPermissions({ manifest }: Manifest): void {
  const asked = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
  assert.deepEqual(asked.sort(), androidPermissions)
}

function checkFolding(manifest: Manifest): void {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$
  const handled = activity['android:configChanges']?.split('|') ?? []
  for (const change of ['screenSize', 'smallestScreenSize', 'density', 'fontScale'])
    assert.ok(handled.includes(change), `A change of ${change} would restart the activity`)
  assert.equal(activity['android:screenOrientation'] ?? 'unspecified', 'unspecified')
}

async function checkBackup(manifest: Manifest, resources: string): Promise<void> {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$
  assert.equal(application['android:allowBackup'], 'true')
  for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    const path = join(resources, `${application[attribute]?.slice(1)}.xml`)
    assert.match(
      XML.format(await XML.readXMLAsync({ path })),
      /<include domain="file" path="\."/,
      `${attribute} leaves out the database and files`,
    )
  }
}

function checkNotifee(folder: string, resources: string): void {
  const properties = readFileSync(join(folder, 'gradle.properties'), 'utf8')
  const repositories: { url: string }[] = JSON.parse(
    /^android\.extraMavenRepos=(.*)$/m.exec(properties)?.[1] ?? '[]',
  )
  assert.ok(
    repositories.some(({ url }) => existsSync(resolve(folder, 'app', url, 'app/notifee/core'))),
    'Gradle would not find app.notifee:core',
  )
  assert.ok(
    existsSync(join(resources, 'drawable-xxxhdpi/ic_reminder.png')),
    'Reminders have no status bar icon',
  )
}

export async function checkAndroidProject(folder: string): Promise<void> {
  const main = join(folder, 'app/src/main')
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(main, 'AndroidManifest.xml'),
  )
  checkPermissions(manifest)
  checkFolding(manifest)
  await checkBackup(manifest, join(main, 'res'))
  checkNotifee(folder, join(main, 'res'))
}
