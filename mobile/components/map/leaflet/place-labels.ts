import { isWithin, type Basemap } from '@kvartal/shared';
import { areWithinRoom, type Viewport } from '../viewport';

type PlaceLabel = Basemap['labels'][number];

const STATIONS_FROM_ZOOM = 11;
const LABEL_ROOM = { x: 104, y: 34 };

/** The places to name in a view: in the basemap's order, less those that would overlap. */
export function labelsInView(labels: readonly PlaceLabel[], { bounds, zoom }: Viewport) {
  const shown: PlaceLabel[] = [];
  for (const label of labels) {
    if (!isWithin(label, bounds) || (label.kind === 'station' && zoom < STATIONS_FROM_ZOOM))
      continue;
    if (!shown.some((other) => areWithinRoom(label, other, zoom, LABEL_ROOM))) shown.push(label);
  }
  return shown;
}
