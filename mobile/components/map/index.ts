export type { CanvasHandle, CanvasPin } from './canvas-props';
export { MapCanvas } from './MapCanvas';
export { PinPicker } from './PinPicker';
