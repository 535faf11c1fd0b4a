import { LinearGradient } from 'expo-linear-gradient'
import { createContext, use, type ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { space, usePalette } from '@/theme'

export interface BrandPicture {
  uri: string
  aspectRatio: number
}

/** Each is undefined where the workspace has none, or it is not on this device yet. */
export const BrandPictures = createContext<{ logo?: BrandPicture; background?: BrandPicture }>({})

const LOGO_HEIGHT = 28
const WIDEST_LOGO = 104

/** On white, as it prints: most logos are drawn for paper. */
export function BrandLogo(): ReactElement | null {
  const { logo } = use(BrandPictures)
  const { paper } = usePalette()
  if (!logo) return null
  const width = Math.min(WIDEST_LOGO, LOGO_HEIGHT * logo.aspectRatio)
  return (
    <View style={{ backgroundColor: paper, padding: space.xs, borderRadius: 6 }}>
      <Image
        aria-label="Brokerage logo"
        source={{ uri: logo.uri }}
        resizeMode="contain"
        style={{ width, height: LOGO_HEIGHT }}
      />
    </View>
  )
}

/** The brand's picture under a wash of its colours, at the opacity that the palette's text allows for. */
export function Backdrop(): ReactElement | null {
  const { background } = use(BrandPictures)
  const { backdrop } = usePalette()
  if (!backdrop) return null
  const [primary, accent] = backdrop.wash
  return (
    <View
      aria-hidden
      testID="backdrop"
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, { opacity: backdrop.opacity, pointerEvents: 'none' }]}
    >
      {background && (
        <Image
          source={{ uri: background.uri }}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={[primary, `${primary}00`, `${accent}00`, accent]}
        locations={[0, 0.45, 0.6, 1]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}
