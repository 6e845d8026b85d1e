export { sameAddress } from './address/compare.ts';
export { parseAddress, type AddressReading } from './address/parse.ts';
export { importPlaceFiles } from './importing/import.ts';
export { openGazetteer, type Gazetteer } from './run-gazetteer.ts';
export { openLiveGazetteer, type LiveGazetteer } from './live-gazetteer.ts';
export type { Locatable } from './locating/locate.ts';
export { sightingOf, type Sighting } from './learning/sighting.ts';
export { graphOfLines, type LineStop } from './importing/metro-lines.ts';
export { savePlaces, type PlaceInput } from './importing/save.ts';
