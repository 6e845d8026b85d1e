import {
  MOSCOW,
  PICKED_KINDS,
  PLACE_FILTER_OF_KIND,
  placePhrases,
  splitPickedName,
  type Language,
  type ListingFilters,
  type PickedKind,
} from '@kvartal/shared';
import { commutePlaceName } from '@/components/places/commute-names';
import { i18n } from '@/locales';

/** One chip, with the change to the filters that takes it away. */
export interface LocationChip {
  id: string;
  label: string;
  removal: ListingFilters;
}

/** These are facts of a listing, so the catalogue knows their names and the gazetteer need not. */
export const PLACE_FACTS = ['highway', 'complex'] as const;

const orNothing = <Item>(list: Item[]) => (list.length > 0 ? list : undefined);

export function withTypedPlaces({ place = '' }: ListingFilters, typed: string): ListingFilters {
  return { place: [...new Set([...placePhrases(place), ...placePhrases(typed)])].join(',') };
}

/** The town of a street or district, unless it is Moscow. */
export function townOfPicked(value: string): string | null {
  const { area } = splitPickedName(value);
  return area === MOSCOW ? null : area;
}

function pickedLabel(kind: PickedKind, value: string, language: Language): string {
  const { name } = splitPickedName(value);
  if (kind === 'station' || kind === 'district')
    return i18n.getFixedT(language, 'places')(`chip.${kind}`, { name });
  return [name, townOfPicked(value)].filter(Boolean).join(', ');
}

/** Each place of the search, picked or typed. */
export function placeChips(filters: ListingFilters, language: Language): LocationChip[] {
  const picked = PICKED_KINDS.flatMap((kind) => {
    const filter = PLACE_FILTER_OF_KIND[kind];
    const values = filters[filter] ?? [];
    return values.map((value) => {
      const others = orNothing(values.filter((other) => other !== value));
      // The walk to the chosen stations goes with the last of them.
      const walk = kind === 'station' && !others && { walkMax: undefined };
      const removal = { [filter]: others, ...walk };
      return { id: `${filter} ${value}`, label: pickedLabel(kind, value, language), removal };
    });
  });
  const phrases = [...new Set(placePhrases(filters.place ?? ''))];
  const typed = phrases.map((phrase) => ({
    id: `place ${phrase}`,
    label: phrase,
    removal: { place: orNothing(phrases.filter((other) => other !== phrase))?.join(',') },
  }));
  return [...picked, ...typed];
}

/** The highways and complexes, which the row of active filters shows among the facts. */
export function factPlaceChips(filters: ListingFilters): LocationChip[] {
  return PLACE_FACTS.flatMap((fact) =>
    (filters[fact] ?? []).map((name, _, names) => ({
      id: `${fact} ${name}`,
      label: name,
      removal: { [fact]: orNothing(names.filter((other) => other !== name)) },
    })),
  );
}

/** The places, the walk to the metro, and each workplace. */
export function locationChips(filters: ListingFilters, language: Language): LocationChip[] {
  const t = i18n.getFixedT(language, 'places');
  const { walkMax, commute = [] } = filters;
  const walk = {
    id: 'walkMax',
    label: t('chip.walk', { count: walkMax ?? 0 }),
    removal: { walkMax: undefined },
  };
  const workplaces = commute.map((place, at) => ({
    id: `commute ${at}`,
    label: t('chip.commute', { name: commutePlaceName(place, at, language), count: place.minutes }),
    removal: { commute: orNothing(commute.filter((other) => other !== place)) },
  }));
  return [...placeChips(filters, language), ...(walkMax ? [walk] : []), ...workplaces];
}
