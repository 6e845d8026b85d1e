/** The rules that keep offers apart, each with the words that tell an operator why. */
export const REFUSALS = {
  'property-type': 'the property types differ',
  deal: 'one is for sale and the other for rent',
  'no-area': 'an area is unknown',
  area: 'the areas are over 2% apart',
  floor: 'the floors differ',
  rooms: 'the room counts differ by two or more',
  'unit-number': 'the flat, office or plot numbers differ',
  'cadastral-number': 'the cadastral numbers differ',
  share: 'the shares differ',
  land: 'the land differs by over 5%',
  place: 'they have neither one address nor points within 30 m',
  'one-per-site': 'one site showed both at once, and they are not two agents’ adverts for one flat',
  'price-ratio': 'the prices have always been over 1.5 times apart',
  'price-gap': 'the prices have always been over 10% apart, and nothing else shows one home',
  'rooms-and-price': 'the room counts differ, and the prices have always been over 5% apart',
  'crowded-point': 'their point is shared by several homes, and the prices were never equal',
  hidden: 'a moderator hid one, and the other is not that seller’s',
  'split-by-operator': 'a person split them',
  'too-many-offers': 'a listing takes at most 50 live offers',
  'too-many-neighbours': 'too many offers at this spot lie between them in price',
} as const;

export type MergeRefusal = keyof typeof REFUSALS;

/** What shows that two offers are for one home. */
export const EVIDENCE = {
  address: 'the same address',
  point: 'points within 30 m',
  area: 'areas within 2%',
  'close-area': 'areas within 0.5 m²',
  floor: 'the same floor',
  'close-price': 'prices within 10%',
  'unit-number': 'the same flat, office or plot number',
  'cadastral-number': 'the same cadastral number',
  'owner-phone': 'the owner’s phone',
  photo: 'a photo that no other home has',
  repost: 'one is its seller’s repost of the other',
  'rival-agents': 'two agents advertise it on one site',
  'same-link': 'the same link',
  'joined-by-operator': 'a person joined them',
} as const;

export type Evidence = keyof typeof EVIDENCE;
