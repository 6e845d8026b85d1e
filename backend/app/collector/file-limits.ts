/** The most that may pass before an offer ends. Real offers take a few kilobytes. */
export const MAX_RECORD_MB = 1;
export const MAX_NESTING = 32;
/** A longer key, or path of elements, is no field of ours. */
export const MAX_PATH_LENGTH = 200;
export const MAX_UNPACKED_BYTES = 16 * 1024 ** 3;
/** Real feeds pack 5 to 30 times, and gzip can reach 1,000. */
export const MAX_PACKING_RATIO = 200;
/** A small file may pack as well as it likes. */
export const PACKING_RATIO_FROM_BYTES = 16 * 1024 ** 2;
/** These two are held in memory: a zip as it is packed, and a workbook as it unpacks. */
export const MAX_ZIP_MB = 512;
export const MAX_WORKBOOK_MB = 200;
export const MAX_WORKBOOK_CELLS = 20_000_000;
