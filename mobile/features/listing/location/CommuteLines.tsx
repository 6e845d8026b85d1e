import Briefcase from 'lucide-react-native/icons/briefcase';
import { commutePlaceName } from '@/components/places';
import { useLanguage, useTranslation } from '@/locales';
import { useCatalogueQuery } from '@/stores/query';
import { IconLine } from '../IconLine';

/** The minutes to each place of the search that found this card. */
export function CommuteLines({ minutes }: { minutes: number[] }) {
  const { t } = useTranslation('places');
  const language = useLanguage();
  const { commute } = useCatalogueQuery().filters;
  return minutes.map((count, at) => (
    <IconLine
      key={at}
      icon={Briefcase}
      color="link"
      weight="semibold"
      numberOfLines={1}
      testID="card-commute"
    >
      {t('commute.trip', { count, name: commutePlaceName(commute?.[at], at, language) })}
    </IconLine>
  ));
}
