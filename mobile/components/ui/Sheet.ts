export { SlidingSheet as Sheet } from './SlidingSheet';
