export { EditorScreen as default } from '@/features/my-listings';
