export { EditorScreen as default } from '@/features/deferred';
