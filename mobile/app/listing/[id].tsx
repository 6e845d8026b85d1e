import { useLocalSearchParams } from 'expo-router';
import { ListingScreen, ReportButton } from '@/features/deferred';
import { FavouriteButton } from '@/features/favourites';

export default function ListingRoute() {
  // Messengers take the full stop or bracket after a link for a part of it.
  const { id: linked } = useLocalSearchParams<{ id: string }>();
  const id = /^[\w-]+/.exec(linked)?.[0] ?? linked;
  return (
    <ListingScreen
      key={id}
      id={id}
      actions={(listing) => (
        <>
          <ReportButton listing={listing} />
          <FavouriteButton listing={listing} />
        </>
      )}
    />
  );
}
