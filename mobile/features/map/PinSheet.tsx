import { toQueryString, type CatalogueQuery, type ListingSummary } from '@kvartal/shared';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Button, Loadable, Sheet, SlowNotice, Text } from '@/components/ui';
import { ListingCard, ListingCardSkeleton, openListing } from '@/features/listing';
import { useFilteredFacts } from '@/features/search';
import { useTranslation } from '@/locales';
import { api } from '@/services/api';

export interface TappedPin {
  /** The search that finds this pin's listings and no others. */
  query: CatalogueQuery;
  count: number;
}

/** The preview of one home, or the list of those that share a pin. */
export function PinSheet({ pin, onGone }: { pin: TappedPin; onGone: () => void }) {
  const { t } = useTranslation('map');
  const [open, setOpen] = useState(true);
  const chosen = useRef<ListingSummary>(undefined);
  const scrollRef = useRef(0);
  // Back from one of its listings, the list opens again where it was.
  useFocusEffect(useCallback(() => setOpen(true), []));
  const request = useInfiniteQuery({
    queryKey: ['pinListings', toQueryString(pin.query)],
    queryFn: ({ pageParam, signal }) => api.search(pin.query, { cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
  const filteredOn = useFilteredFacts();
  const choose = (listing: ListingSummary) => {
    chosen.current = listing;
    setOpen(false);
  };
  const leave = () => {
    const listing = chosen.current;
    chosen.current = undefined;
    if (!listing || pin.count === 1) onGone();
    if (listing) openListing(listing);
  };
  const loadMore = () => void request.fetchNextPage();
  return (
    <Sheet
      open={open}
      title={t('listings', { count: pin.count })}
      onClose={() => setOpen(false)}
      onClosed={leave}
      scrollRef={scrollRef}
    >
      <Loadable request={request} skeleton={<ListingCardSkeleton />}>
        {(listings) =>
          listings.length === 0 ? (
            <Text>{t('pinGone')}</Text>
          ) : (
            listings.map((listing) => (
              <ListingCard
                key={listing.id}
                listing={listing}
                filteredOn={filteredOn}
                onPress={choose}
              />
            ))
          )
        }
      </Loadable>
      {request.isFetchingNextPage && <SlowNotice onRetry={loadMore} />}
      {request.hasNextPage && (
        <Button
          variant="secondary"
          title={t(request.isFetchNextPageError ? 'moreFailed' : 'more')}
          loading={request.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
    </Sheet>
  );
}
