import { divIcon, marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { size } from '@/constants';
import type { CanvasPin } from '../canvas-props';

const CENTRED = 'position:absolute;left:50%;top:50%;width:max-content;translate:-50% -50%';

/** React draws the face into the marker, so no text ever passes through Leaflet as HTML. */
export function LeafletPin({ map, pin }: { map: LeafletMap; pin: CanvasPin }) {
  const { lat, lng, label, face } = pin;
  const pressable = pin.onPress !== undefined;
  const [holder] = useState(() => {
    const element = document.createElement('div');
    element.style.cssText = CENTRED;
    return element;
  });
  const press = useEffectEvent(() => pin.onPress?.());

  useEffect(() => {
    const icon = divIcon({ html: holder, className: '', iconSize: [size.touch, size.touch] });
    const layer = marker([lat, lng], {
      icon,
      interactive: pressable,
      keyboard: pressable,
      autoPanOnFocus: false,
    })
      .on('click', () => press())
      .on('keypress', ({ originalEvent: { key } }) => (key === 'Enter' || key === ' ') && press())
      .addTo(map);
    layer.getElement()?.setAttribute('role', pressable ? 'button' : 'img');
    layer.getElement()?.setAttribute('aria-label', label);
    return () => void layer.remove();
  }, [map, holder, lat, lng, label, pressable]);

  return createPortal(face, holder);
}
