export const MAX_ACTIVE_LISTINGS = 50;
/** In any state, so that drafts and paused listings cannot fill the disk. */
export const MAX_OWN_LISTINGS = 200;
export const MAX_SAVED_SEARCHES = 20;
export const MAX_FAVOURITES = 1000;
/** The latest favourites, whose details the app keeps for reading offline. */
export const MAX_OFFLINE_DETAILS = 50;
export const MAX_PHOTOS = 20;
export const MAX_PHOTO_MB = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024;
export const MAX_DESCRIPTION_LENGTH = 3000;
export const MIN_PASSWORD_LENGTH = 8;
