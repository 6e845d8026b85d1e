/** Only after a house's number: after a street's name, «кв.» is a квартал. */
const FLAT_NUMBER =
  /(?<=\d[а-я]?)[\s,]+(?:кв|квартира|ап|апарт|апартаменты?|ком|комн|комната)\.?\s*(?:№\s*)?\d[\d/-]*[а-я]?(?![а-я\d])/gi;

/** A feed gives the flat's number for the portal's checks, and the portal does not print it. */
export function withoutFlatNumber(address: string): string {
  return address.replace(FLAT_NUMBER, '');
}
