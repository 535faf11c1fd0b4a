export { SignInRoute as default } from '@/features/account'
