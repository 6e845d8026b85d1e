import { priceText, type ListingSummary } from '@kvartal/shared';
import type { ComponentProps } from 'react';
import { Text } from '@/components/ui';
import { useSignedInUser } from '@/stores/session';
import { useListingWords } from '../useListingWords';

interface Props extends ComponentProps<typeof Text> {
  listing: ListingSummary;
}

/** A publisher sees their paused listing at the price that it will resume at. */
function isPastPrice({ state, lapsed, ownerUserId }: ListingSummary, userId?: string): boolean {
  return state === 'removed' || lapsed || (state === 'paused' && ownerUserId !== userId);
}

/** The headline price, marked as a past one once the listing is off the market. */
export function AskingPrice({ listing, ...text }: Props) {
  const { t, language } = useListingWords();
  const user = useSignedInUser();
  return (
    <>
      {isPastPrice(listing, user?.id) && (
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
