import type { GeoBounds, GeoPoint } from '@kvartal/shared';
import type { ReactNode, Ref } from 'react';
import type { Viewport } from './viewport';

export interface CanvasPin extends GeoPoint {
  /** Must change whenever `face` does: Android draws a pin once, into a bitmap. */
  key: string;
  /** What a screen reader says. */
  label: string;
  face: ReactNode;
  onPress?: () => void;
}

export interface CanvasHandle {
  show(bounds: GeoBounds): void;
}

/** What the phone's map and the web's have in common. */
export interface CanvasProps {
  ref?: Ref<CanvasHandle>;
  initialBounds: GeoBounds;
  pins: CanvasPin[];
  /** Called once the map is laid out, and after every move. */
  onSettle: (viewport: Viewport) => void;
  onPress?: (point: GeoPoint) => void;
  /** A picture among other content: it has no bar, and a drag over it scrolls the screen. */
  still?: boolean;
  /** Buttons for the bar under the map. On the map itself they would cover pins. */
  toolbar?: ReactNode;
}
