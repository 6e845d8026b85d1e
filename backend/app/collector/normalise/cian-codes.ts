// CIAN's feeds and pages share these codes. Those of choices and flags are in the fact words.
import { vocabulary } from './vocabulary.ts';

export const quarterCoded = vocabulary({ 1: 'first', 2: 'second', 3: 'third', 4: 'fourth' });

export const officeClassCoded = vocabulary({
  'A+': 'aPlus',
  A: 'a',
  'B+': 'bPlus',
  B: 'b',
  'B-': 'bMinus',
  C: 'c',
});

export const landStatusCoded = vocabulary({
  ИЖС: 'individualHousingConstruction',
  Садоводство: 'gardening',
  ДНП: 'suburbanNonProfitPartnership',
  ЛПХ: 'privateFarm',
  'Фермерское хозяйство': 'farm',
  'Земля промназначения': 'industrialLand',
});

/** A category such as `flatSale` or `dailyRoomRent`, as its deal and its type. */
export function splitCategory(category: string | undefined) {
  const [, daily, propertyType = category, deal] =
    /^(daily)?(.+)(Sale|Rent)$/i.exec(category ?? '') ?? [];
  return { dealType: daily ? 'nightly' : deal, propertyType };
}

/** The counts of each kind of bathroom, in the words of CIAN's pages. */
export function bathroomsCounted(
  combined: string | number | null | undefined,
  separate: string | number | null | undefined,
): string | undefined {
  if (!combined && !separate) return undefined;
  return `${combined ?? 0} совмещенный, ${separate ?? 0} раздельный`;
}
