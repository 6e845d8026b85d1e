import { percentText, type ListingSummary, type PriceVerdict } from '@kvartal/shared';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Palette } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { IconLine } from '../IconLine';

export const VERDICT_INKS: Record<PriceVerdict, keyof Palette> = {
  tooGood: 'warning',
  below: 'good',
  within: 'link',
  above: 'bad',
};

interface Props {
  listing: ListingSummary;
  /** Also speaks of a price within its range, which is no news on a card. */
  always?: boolean;
}

/** The price against similar homes', in whole percents, since an estimate is no more exact. */
export function Verdict({ listing: { priceVerdict, vsEstimatePct, propertyType }, always }: Props) {
  const { t } = useTranslation('market');
  const language = useLanguage();
  if (!priceVerdict || vsEstimatePct === null || (priceVerdict === 'within' && !always))
    return null;
  const percent = percentText(Math.max(1, Math.round(Math.abs(vsEstimatePct))), language);
  const kind = propertyType === 'plot' || propertyType === 'office' ? propertyType : 'home';
  return (
    <IconLine
      icon={priceVerdict === 'tooGood' ? TriangleAlert : Scale}
      color={VERDICT_INKS[priceVerdict]}
      weight="semibold"
      testID="price-verdict"
    >
      {t(`verdict.${priceVerdict}`, { percent, similar: t(`similar.${kind}`) })}
    </IconLine>
  );
}
