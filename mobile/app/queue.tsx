export { QueueScreen as default } from '@/features/deferred';
