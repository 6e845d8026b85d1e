import type { NearestStation } from '@kvartal/shared';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useTranslation } from '@/locales';
import { IconLine } from '../IconLine';
import { dotted } from '../useListingWords';
import { LineDot } from './LineDot';

/** "Сокол · ~7 min on foot", after its line's colour. */
export function StationLine({ station }: { station: NearestStation }) {
  const { t } = useTranslation('places');
  const { name, color, walkMinutes } = station;
  return (
    <IconLine
      icon={TrainFront}
      mark={color && <LineDot color={color} />}
      color="heading"
      testID="card-station"
    >
      {dotted([name, walkMinutes !== null && t('onFoot', { count: walkMinutes })])}
    </IconLine>
  );
}
