export { OwnProfileScreen as default } from '@/features/deferred';
