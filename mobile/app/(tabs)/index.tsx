export { CatalogueScreen as default } from '@/features/search';
