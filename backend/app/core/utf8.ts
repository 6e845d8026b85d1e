/** No UTF-16 unit takes more in UTF-8. */
export const MAX_BYTES_PER_UNIT = 3;
