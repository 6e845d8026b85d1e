import account from './account';
import common from './common';
import facts from './facts';
import favourites from './favourites';
import listing from './listing';
import map from './map';
import market from './market';
import moderation from './moderation';
import myListings from './myListings';
import places from './places';
import search from './search';

export default {
  account,
  common,
  facts,
  favourites,
  listing,
  map,
  market,
  moderation,
  myListings,
  places,
  search,
};
