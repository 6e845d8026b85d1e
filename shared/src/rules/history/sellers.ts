/** A phone on this many active listings is an agency's, whatever its offers declare. */
export const AGENCY_PHONE_LISTINGS = 5;
