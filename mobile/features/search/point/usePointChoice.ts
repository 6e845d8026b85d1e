import { dayAndTimeText, type CatalogueQuery, type ResultOrder } from '@kvartal/shared';
import { useRef, useState } from 'react';
import { useLanguage, useTranslation } from '@/locales';
import { changeQuery, currentQuery } from '@/stores/query';
import { useDevicePoint } from './useDevicePoint';

/** Choosing the order. Distance first needs a point: the device's, or failing that an address. */
export function usePointChoice() {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const [asking, setAsking] = useState(false);
  const sortsByIt = useRef(false);

  const device = useDevicePoint({
    // The point stays fixed and may be seen again days later, so its name says when it was taken.
    onPoint: (point, at) =>
      choose({ ...point, label: t('point.here', { time: dayAndTimeText(at, language) }) }),
    onTrouble: () => setAsking(true),
  });

  function dismiss() {
    device.cancel();
    sortsByIt.current = false;
    setAsking(false);
  }

  function choose(point: CatalogueQuery['near']) {
    changeQuery({ near: point, ...(sortsByIt.current && { sort: 'distance' }) });
    dismiss();
  }

  function sortBy(sort: ResultOrder) {
    dismiss();
    if (sort !== 'distance' || currentQuery().near) return changeQuery({ sort });
    sortsByIt.current = true;
    device.locate();
  }

  return { asking, device, ask: () => setAsking(true), dismiss, choose, sortBy };
}

export type PointChoice = ReturnType<typeof usePointChoice>;
