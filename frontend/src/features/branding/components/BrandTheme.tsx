import { noBranding } from '@deal-workspace/shared'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { BrandPictures } from '@/components/ui'
import { useShownWorkspace } from '@/features/workspace'
import { brandPalette, ThemeProvider, usePalette } from '@/theme'
import { useBrandPicture } from '../hooks/useBrandPicture'

/** Dresses everything inside it in the shown workspace's brand. */
export function BrandTheme({ children }: { children: ReactNode }): ReactElement {
  const shown = useShownWorkspace()
  const { primaryColor, accentColor, logoKey, backgroundKey } = shown?.workspace ?? noBranding
  const { scheme } = usePalette()
  const logo = useBrandPicture(shown?.open, logoKey)
  const background = useBrandPicture(shown?.open, backgroundKey)
  const pictures = useMemo(() => ({ logo, background }), [logo, background])
  const palette = useMemo(
    () => brandPalette(scheme, { primaryColor, accentColor }, backgroundKey !== null),
    [scheme, primaryColor, accentColor, backgroundKey],
  )
  return (
    <ThemeProvider value={palette}>
      <BrandPictures value={pictures}>{children}</BrandPictures>
    </ThemeProvider>
  )
}
