import { useLocalSearchParams } from 'expo-router';
import { FavouriteButton } from '@/features/favourites';
import { ListingScreen } from '@/features/listing';
import { ReportButton } from '@/features/moderation';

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
          <FavouriteButton listing={listing} ground="none" />
        </>
      )}
    />
  );
}
