import { moneyText, percentText, type ListingSummary } from '@kvartal/shared';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import Tag from 'lucide-react-native/icons/tag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { IconLine } from '../IconLine';
import { useListingWords } from '../useListingWords';
import { moveText } from './card-texts';
import { Verdict } from './Verdict';

/** How far the headline has come from its own seller's first price. */
export function Discount({ pct }: { pct: number | null }) {
  const { t, language } = useListingWords();
  if (!pct) return null;
  return (
    <IconLine icon={pct < 0 ? TrendingDown : TrendingUp} color={pct < 0 ? 'good' : 'bad'}>
      {t(pct < 0 ? 'below' : 'above', { percent: percentText(pct, language) })}
    </IconLine>
  );
}

interface Props {
  listing: ListingSummary;
  /** Adds the whole discount, where the last move is not all of it. */
  withDiscount?: boolean;
  withVerdictAlways?: boolean;
}

/** What the market, the history and the other sites reveal of a price. */
export function Findings({ listing, withDiscount, withVerdictAlways }: Props) {
  const words = useListingWords();
  const { t, language } = words;
  const { lastMove, priceDropped, priceChangePct, saving, ownerAlsoAdvertises } = listing;
  const move = lastMove && moveText(lastMove, words);
  return (
    <>
      <Verdict listing={listing} always={withVerdictAlways} />
      {move !== null && (
        <View role="img" aria-label={t(priceDropped ? 'priceDown' : 'priceUp', { move })}>
          <IconLine
            icon={priceDropped ? ArrowDown : ArrowUp}
            color={priceDropped ? 'good' : 'bad'}
            weight="semibold"
            testID={priceDropped ? 'price-drop' : 'price-rise'}
          >
            {move}
          </IconLine>
        </View>
      )}
      {withDiscount && priceChangePct !== lastMove?.pct && <Discount pct={priceChangePct} />}
      {saving && (
        <IconLine icon={Tag} color="link">
          {t('saving', { amount: moneyText(saving.amount, language), site: saving.dearestSite })}
        </IconLine>
      )}
      {ownerAlsoAdvertises && (
        <IconLine icon={KeyRound} color="link">
          {t('ownerAlsoAdvertises')}
        </IconLine>
      )}
    </>
  );
}
