export const MAX_ACTIVE_LISTINGS = 50;
export const MAX_SAVED_SEARCHES = 20;
export const MAX_PHOTOS = 20;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_DESCRIPTION_LENGTH = 3000;
export const MIN_PASSWORD_LENGTH = 8;
