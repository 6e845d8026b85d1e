import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Banner, Loadable, Text, useSettled } from '@/components/ui';
import { useTranslation } from '@/locales';
import { linkedListingOptions } from '../query/requests';

export function LinkLookUp({ link, onFound }: { link: string; onFound: (id: string) => void }) {
  const { t } = useTranslation('search');
  const request = useQuery(linkedListingOptions(useSettled(link)));
  const id = request.data;

  useEffect(() => {
    if (id) onFound(id);
  }, [id, onFound]);

  const waiting = <Text variant="caption">{t('place.lookingUp')}</Text>;
  const unknown = { title: t('place.unknownLink'), detail: t('place.unknownLinkDetail') };
  return (
    <Loadable request={request} skeleton={waiting}>
      {(found) => (found ? waiting : <Banner tone="warning" {...unknown} />)}
    </Loadable>
  );
}
