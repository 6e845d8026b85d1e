/** Flats that are all different homes, in our own format. */
export const flats = (count, price = 9_000_000) =>
  Array.from({ length: count }, (_, index) => ({
    id: `flat-${index}`,
    dealType: 'sale',
    propertyType: 'flat',
    price: price + index * 1000,
    areaM2: 50,
    address: `Москва, Лесная улица, ${index + 1}`,
  }));

export const jsonLines = (offers) => offers.map((offer) => `${JSON.stringify(offer)}\n`).join('');
