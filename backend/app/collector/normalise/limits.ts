export const MAX_ID_LENGTH = 500;
export const MAX_URL_LENGTH = 2000;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_NAME_LENGTH = 200;
export const MAX_FEED_DESCRIPTION_LENGTH = 10_000;
export const MAX_LIST_LENGTH = 50;
