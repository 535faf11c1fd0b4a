import { Image } from 'react-native'
import { readPhoto } from '../support/photos'

// jest-expo's image loader still takes callbacks, which React Native no longer passes.
beforeEach(() => {
  Image.getSize = (async (uri, onSize, onFailure) => {
    try {
      const { width, height } = readPhoto(uri)
      onSize(width, height)
    } catch (error) {
      onFailure?.(error)
    }
  }) as typeof Image.getSize
})
