import { SaveSearchButton } from '@/features/deferred';
import { CatalogueScreen } from '@/features/search';

export default function SearchRoute() {
  return <CatalogueScreen SaveButton={SaveSearchButton} />;
}
