export * from './components/BrandingSettings'
export * from './components/BrandTheme'
