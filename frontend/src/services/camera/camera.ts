import { photoSizeProblem } from '@deal-workspace/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker'
import { discardPicked } from './discardPicked'
import { uprightPicture } from './scaling'
import { CameraDenied, type Photo, type PhotoErrand, type PictureShape } from './types'

const ERRAND_KEY = 'photo-errand'
const PHOTO: PictureShape = { longestSide: 2400, format: 'jpeg' }
const MOST_PHOTOS_AT_ONCE = 20

async function photoOf(
  { uri, fileName, fileSize, width, height }: ImagePickerAsset,
  shape: PictureShape,
): Promise<Photo> {
  const name = fileName ? `"${fileName}"` : 'The photo'
  const problem = photoSizeProblem(name, fileSize ?? 0, width * height)
  if (problem) throw new Error(problem)
  try {
    return await uprightPicture(uri, shape)
  } catch (cause) {
    throw new Error(`${name} could not be read as a picture. Try a JPEG or PNG.`, { cause })
  }
}

/** One at a time: each holds a full-size bitmap while it is converted. */
async function photosOf({ assets }: ImagePickerResult, shape = PHOTO): Promise<Photo[]> {
  const photos: Photo[] = []
  try {
    for (const asset of assets ?? []) photos.push(await photoOf(asset, shape))
    return photos
  } finally {
    for (const { uri } of assets ?? []) discardPicked(uri)
  }
}

/** Android may kill the app while another is in front, so the errand is stored first. */
async function run(
  errand: PhotoErrand,
  launch: () => Promise<ImagePickerResult>,
): Promise<Photo[]> {
  await AsyncStorage.setItem(ERRAND_KEY, JSON.stringify(errand))
  try {
    return await photosOf(await launch())
  } finally {
    await AsyncStorage.removeItem(ERRAND_KEY)
  }
}

/** Null where the user backed out. Throws `CameraDenied` without the permission. */
export async function takePhoto(errand: PhotoErrand): Promise<Photo | null> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraDenied()
  const [photo] = await run(errand, () => launchCameraAsync({ mediaTypes: ['images'] }))
  return photo ?? null
}

/** The system's photo picker, which needs no permission. */
export function pickPhotos(errand: PhotoErrand): Promise<Photo[]> {
  return run(errand, () =>
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: MOST_PHOTOS_AT_ONCE,
    }),
  )
}

/** One picture from the system's picker. Null where the user backed out. */
export async function pickPicture(shape: PictureShape): Promise<Photo | null> {
  const [picture] = await photosOf(await launchImageLibraryAsync({ mediaTypes: ['images'] }), shape)
  return picture ?? null
}

/** At launch: the photos for `purpose` that were taken while Android had killed the app. */
export async function recoverPhotos<Target>(
  purpose: string,
): Promise<{ target: Target; photos: Photo[] } | null> {
  const stored = await AsyncStorage.getItem(ERRAND_KEY)
  const errand = JSON.parse(stored ?? 'null') as PhotoErrand<Target> | null
  if (errand?.purpose !== purpose) return null
  const result = await getPendingResultAsync()
  if (!result) return null
  await AsyncStorage.removeItem(ERRAND_KEY)
  if ('code' in result) throw new Error(result.message)
  return result.canceled ? null : { target: errand.target, photos: await photosOf(result) }
}
