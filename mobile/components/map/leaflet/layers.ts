import type { Basemap } from '@kvartal/shared';
import {
  circleMarker,
  divIcon,
  layerGroup,
  marker,
  polygon,
  polyline,
  type Layer,
  type LatLngTuple,
  type PathOptions,
} from 'leaflet';
import { typeface, type Palette } from '@/constants';

type Outline = Basemap['outlines'][number];

/** From the bottom up. */
function outlineLooks(colors: Palette): [Outline['kind'], PathOptions][] {
  return [
    ['ring', { stroke: false, fillColor: colors.card, fillOpacity: 1 }],
    ['district', { color: colors.divider, weight: 1, fillColor: colors.card, fillOpacity: 1 }],
    ['river', { color: colors.accent, weight: 3.5, opacity: 0.4 }],
    ['road', { color: colors.inputBorder, weight: 1.5, opacity: 0.7 }],
    ['ring', { color: colors.label, weight: 2, opacity: 0.7 }],
  ];
}

const isClosed = (line: Outline['lines'][number]) => String(line[0]) === String(line.at(-1));

export function outlineLayer(outlines: Outline[], colors: Palette): Layer {
  return layerGroup(
    outlineLooks(colors).flatMap(([kind, look]) =>
      outlines
        .filter((outline) => outline.kind === kind)
        .map(({ lines }) => {
          const points = lines.map((line) => line.map(([lng, lat]): LatLngTuple => [lat, lng]));
          const options = { ...look, interactive: false };
          return look.fillOpacity && lines.every(isClosed)
            ? polygon(points, options)
            : polyline(points, options);
        }),
    ),
  );
}

function nameElement({ name, kind }: Basemap['labels'][number], colors: Palette): HTMLElement {
  const element = document.createElement('span');
  // Names come from imported files, and Leaflet would read a string as HTML.
  element.textContent = name;
  element.ariaHidden = 'true';
  Object.assign(element.style, {
    position: 'absolute',
    translate: '-50% 3px',
    whiteSpace: 'nowrap',
    font: kind === 'town' ? `13px ${typeface.semibold}` : `12px ${typeface.regular}`,
    color: colors.secondary,
    textShadow: `0 0 3px ${colors.card}, 0 0 3px ${colors.card}`,
  });
  return element;
}

export function labelLayer(labels: Basemap['labels'], colors: Palette): Layer {
  const inert = { interactive: false, keyboard: false };
  return layerGroup(
    labels.flatMap((label) => {
      const fillColor = label.kind === 'station' ? colors.bad : colors.label;
      const icon = divIcon({ html: nameElement(label, colors), className: '', iconSize: [0, 0] });
      return [
        circleMarker(label, { ...inert, radius: 3, stroke: false, fillColor, fillOpacity: 1 }),
        // This pane lies under the pins.
        marker(label, { ...inert, icon, pane: 'shadowPane' }),
      ];
    }),
  );
}
