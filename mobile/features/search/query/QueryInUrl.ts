import { parseQueryString, QUERY_PARAMETERS, toQueryParams } from '@kvartal/shared';
import { useIsFetching } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { toast } from '@/components/ui';
import { useTranslation } from '@/locales';
import { changeQuery } from '@/stores/query';
import { RESULTS_KEY } from './requests';
import { useSentQuery } from './useSentQuery';

const NAMES = Object.keys(QUERY_PARAMETERS);

/** Every parameter of ours, so that setting them also clears those that are gone. */
const ours = (params: Record<string, string | string[] | undefined>) =>
  Object.fromEntries(NAMES.map((name) => [name, params[name]]));

/** A new address redraws every navigator, which would hold up the results. */
const WRITE_AFTER_MS = { answered: 200, unanswered: 2000 };

const NOTHING = JSON.stringify(ours({}));

/**
 * Keeps the route's parameters equal to the query. Parameters that arrive from outside, by a link
 * or the browser's history, replace the query. A bare address keeps the last one. It is a
 * component, so that a change of address redraws nothing else.
 */
export function QueryInUrl() {
  const { t } = useTranslation('search');
  const focused = useIsFocused();
  const searching = useIsFetching({ queryKey: RESULTS_KEY }) > 0;
  const routeParams = ours(useLocalSearchParams());
  const queryParams = ours(toQueryParams(useSentQuery()));
  const seen = useRef(NOTHING);
  const written = useRef(NOTHING);

  useEffect(() => {
    const inRoute = JSON.stringify(routeParams);
    const arrived = ![seen.current, written.current, NOTHING].includes(inRoute);
    seen.current = inRoute;
    const inQuery = JSON.stringify(queryParams);
    if (inRoute === inQuery) return;
    if (arrived) {
      try {
        written.current = NOTHING;
        changeQuery(parseQueryString(routeParams));
        return;
      } catch {
        toast(t('badLink'));
      }
    }
    if (!focused) return;
    const timer = setTimeout(
      () => {
        written.current = inQuery;
        router.setParams(queryParams);
      },
      WRITE_AFTER_MS[searching ? 'unanswered' : 'answered'],
    );
    return () => clearTimeout(timer);
  });
  return null;
}
