import ExternalLink from 'lucide-react-native/icons/external-link';
import { Button } from '@/components/ui';
import { openOriginal } from '../outside-actions';
import { useListingWords } from '../useListingWords';

/** The main button of a listing with no phone: its seller can be reached only on the site. */
export function OriginalButton({ site, link }: { site: string; link: string }) {
  const { t } = useListingWords();
  return (
    <Button
      icon={ExternalLink}
      title={t('sources.openMain', { site })}
      onPress={() => void openOriginal(link)}
    />
  );
}
