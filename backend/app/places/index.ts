export { sameAddress } from './address/compare.ts';
export { parseAddress, type AddressReading } from './address/parse.ts';
export { importPlaceFiles } from './files/import.ts';
export { openGazetteer, type Gazetteer } from './gazetteer.ts';
export { openLiveGazetteer, type LiveGazetteer } from './live.ts';
export type { Locatable } from './locate.ts';
export { sightingOf, type Sighting } from './sighting.ts';
export { savePlaces, type PlaceInput } from './save.ts';
