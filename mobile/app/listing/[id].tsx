import { useLocalSearchParams } from 'expo-router';
import { FavouriteButton } from '@/features/favourites';
import { ListingScreen } from '@/features/listing';
import { ReportButton } from '@/features/moderation';

export default function ListingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ListingScreen
      key={id}
      id={id}
      actions={(listing) => (
        <>
          <ReportButton listingId={listing.id} />
          <FavouriteButton listing={listing} ground="none" />
        </>
      )}
    />
  );
}
