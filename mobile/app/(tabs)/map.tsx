export { MapScreen as default } from '@/features/deferred';
