export { FavouritesScreen as default } from '@/features/deferred';
