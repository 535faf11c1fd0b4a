import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import { darkPalette, type Palette } from './palettes'

export const ThemeProvider = createContext<Palette>(darkPalette)

export function usePalette(): Palette {
  return use(ThemeProvider)
}

/** Returns a hook that gives a style sheet, built once per palette. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new WeakMap<Palette, Styles>()
  return function useStyles() {
    const palette = usePalette()
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette))
    sheets.set(palette, sheet)
    return sheet
  }
}
