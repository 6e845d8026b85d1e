import { priceText, type ListingSummary } from '@kvartal/shared';
import type { ComponentProps } from 'react';
import { Text } from '@/components/ui';
import { useListingWords } from '../useListingWords';

interface Props extends ComponentProps<typeof Text> {
  listing: ListingSummary;
}

function isOffMarket({ state }: ListingSummary): boolean {
  return state === 'removed' || state === 'paused';
}

/** The headline price, marked as a past one once the listing is off the market. */
export function AskingPrice({ listing, ...text }: Props) {
  const { t, language } = useListingWords();
  return (
    <>
      {isOffMarket(listing) && (
        <Text variant="label" color={text.color}>
          {t('lastAsked')}
        </Text>
      )}
      <Text weight="bold" tabular maxFontSizeMultiplier={1.4} {...text}>
        {priceText(listing.price, listing.dealType, language)}
      </Text>
    </>
  );
}
