import { cacheFile } from '../support/disk'
import { photoBytes, readPhoto, type Photo } from '../support/photos'

function imageOf(photo: Photo) {
  return {
    ...photo,
    release: () => undefined,
    async saveAsync({ base64 = false } = {}) {
      const bytes = photoBytes({ ...photo, format: 'jpeg' })
      return {
        uri: cacheFile(bytes, 'jpg'),
        width: photo.width,
        height: photo.height,
        base64: base64 ? Buffer.from(bytes).toString('base64') : undefined,
      }
    },
  }
}

/** A file that is missing, or is no image, fails when it is rendered. */
function manipulate(source: string | Photo) {
  const steps: ((photo: Photo) => Photo)[] = []
  const context = {
    release: () => undefined,
    resize({ width, height }: Partial<Photo>) {
      steps.push((photo) => ({
        ...photo,
        width: width ?? Math.round((photo.width * height!) / photo.height),
        height: height ?? Math.round((photo.height * width!) / photo.width),
      }))
      return context
    },
    rotate(degrees: number) {
      if (degrees % 180 !== 0)
        steps.push((photo) => ({ ...photo, width: photo.height, height: photo.width }))
      return context
    },
    async renderAsync() {
      const original = typeof source === 'string' ? readPhoto(source) : source
      return imageOf(steps.reduce((photo, step) => step(photo), original))
    },
  }
  return context
}

const mockModule = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } }

jest.mock('expo-image-manipulator', () => mockModule)
