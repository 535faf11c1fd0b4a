export * from './components/OnboardingScreen'
