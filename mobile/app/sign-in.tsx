export { SignInScreen as default } from '@/features/deferred';
