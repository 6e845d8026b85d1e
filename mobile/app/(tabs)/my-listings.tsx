export { MyListingsScreen as default } from '@/features/deferred';
