import { cacheFile } from '../support/disk'
import { photoBytes, type Photo } from '../support/photos'

const untouched = () => ({
  isAllowed: true,
  /** What the user takes or picks next. With none, they cancel. */
  photos: [] as Photo[],
  /** Taken while Android had killed the app. */
  pending: [] as Photo[],
})

export const camera = untouched()

function resultOf(photos: Photo[]) {
  if (photos.length === 0) return { canceled: true, assets: null }
  const assets = photos.map(({ format = 'heic', ...photo }) => ({
    uri: cacheFile(photoBytes({ ...photo, format }), format),
    width: photo.width,
    height: photo.height,
    mimeType: `image/${format}`,
  }))
  return { canceled: false, assets }
}

const permission = async () => ({
  granted: camera.isAllowed,
  status: camera.isAllowed ? 'granted' : 'denied',
  canAskAgain: camera.isAllowed,
})

const mockModule = {
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: permission,
  async launchCameraAsync() {
    if (!camera.isAllowed) throw new Error('Missing camera or camera roll permission')
    return resultOf(camera.photos.splice(0, 1))
  },
  launchImageLibraryAsync: async ({ allowsMultipleSelection = false } = {}) =>
    resultOf(camera.photos.splice(0, allowsMultipleSelection ? Infinity : 1)),
  getPendingResultAsync: async () =>
    camera.pending.length > 0 ? resultOf(camera.pending.splice(0)) : null,
}

jest.mock('expo-image-picker', () => mockModule)

beforeEach(() => void Object.assign(camera, untouched()))
