export { QueueScreen as default } from '@/features/moderation';
