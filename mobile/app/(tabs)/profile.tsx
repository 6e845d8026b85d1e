export { OwnProfileScreen as default } from '@/features/account';
