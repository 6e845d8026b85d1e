export { FiltersSheet } from './FiltersSheet';
