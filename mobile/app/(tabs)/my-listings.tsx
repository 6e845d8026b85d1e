export { MyListingsScreen as default } from '@/features/my-listings';
