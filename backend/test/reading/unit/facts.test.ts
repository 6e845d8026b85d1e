import { FACT_NAMES, FACTS } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { avito, cian, dropped, own, read, yrl } from '../support.ts';

const m2 = (value) => ({ value, unit: 'кв. м' });
const option = (...Option) => ({ Option });

const FLAT = {
  kitchenM2: 10,
  livingM2: 30,
  ceilingM: 2.7,
  repair: 'designer',
  bathroom: 'several',
  hasBalcony: true,
  furnished: true,
  yearBuilt: 2005,
  material: 'monolith',
  hasLift: true,
  hasParking: true,
  mortgageAllowed: true,
};
const RENTAL = { utilitiesIncluded: false, petsAllowed: false, childrenAllowed: true };
const HOUSE = {
  material: 'wood',
  mkadKm: 38,
  hasGas: false,
  hasWater: true,
  hasElectricity: true,
  hasSewer: true,
};

// prettier-ignore
test.each([
  ['a flat in YRL', FLAT, yrl({
    'kitchen-space': m2(10), 'living-space': m2(30), 'ceiling-height': '2.70', renovation: 'дизайнерский',
    'bathroom-unit': 2, balcony: '2 лоджии', 'room-furniture': '+', 'built-year': 2005,
    'building-type': 'Кирпично-монолитный', lift: 'да', parking: 1, mortgage: true,
  })],
  ['a flat in CIAN', FLAT, cian({
    KitchenArea: 10, LivingArea: 30, RepairType: 'design', CombinedWcsCount: 1, SeparateWcsCount: 1,
    BalconiesCount: 0, LoggiasCount: 1, HasFurniture: true,
    Building: {
      CeilingHeight: 2.7, BuildYear: 2005, MaterialType: 'monolithBrick', PassengerLiftsCount: 2,
      CargoLiftsCount: 0, Parking: { Type: 'underground' },
    },
    BargainTerms: { Price: 9_000_000, MortgageAllowed: true },
  })],
  ['a flat in Avito', FLAT, avito({
    KitchenSpace: 10, LivingSpace: 30, CeilingHeight: 2.7, Renovation: 'Дизайнерский', Status: 'Квартира',
    BathroomMulti: option('Совмещённый', 'Раздельный'), BalconyOrLoggiaMulti: option('Лоджия'),
    Furniture: option('Кухня', 'Спальные места'), BuiltYear: 2005, HouseType: 'Монолитно-кирпичный',
    PassengerElevator: 1, FreightElevator: 'Нет', Parking: 'Подземная | Открытая во дворе',
    SaleOptions: option('Можно в ипотеку'),
  })],
  ['a rental in YRL', RENTAL, yrl({
    type: 'аренда', price: { value: 60_000 }, 'utilities-included': '-', 'with-pets': 'нет', 'with-children': 1,
  })],
  ['a rental in CIAN', { ...RENTAL, shortTerm: true }, cian({
    Category: 'flatRent', PetsAllowed: false, ChildrenAllowed: true,
    BargainTerms: { Price: 60_000, LeaseTermType: 'fewMonths', UtilitiesTerms: { IncludedInPrice: false } },
  })],
  ['a rental in Avito', RENTAL, avito({
    OperationType: 'Сдам', Price: 60_000, OtherUtilities: 'Оплачивается арендатором', PetsAllowed: 'Нет',
    ChildrenAllowed: 'Да',
  })],
  ['a house in YRL', { ...HOUSE, highway: 'Каширское' }, yrl({
    category: 'дом', 'building-type': 'деревянный', location: { direction: 'Каширское', distance: 38 },
    'gas-supply': 'нет', 'water-supply': 'да', 'electricity-supply': true, 'sewerage-supply': 1,
  })],
  ['a house in CIAN', HOUSE, cian({
    Category: 'houseSale', Building: { MaterialType: 'boards' }, Highways: { HighwayInfoSchema: { Distance: 38 } },
    HasGas: false, HasWater: true, HasElectricity: true, HasDrainage: true,
  })],
  ['a house in Avito', { ...HOUSE, highway: 'Каширское шоссе' }, avito({
    Category: 'Дома, дачи, коттеджи', WallsType: 'Брус', DirectionRoad: 'Каширское шоссе', DistanceToCity: 38,
    GasSupply: 'Нет', WaterSupply: 'Скважина', Electricity: 'Есть', Sewerage: 'Септик',
  })],
  ['a house in cianparser', { yearBuilt: 2021, material: 'block', hasGas: true, hasWater: true, hasSewer: false },
    `url;deal_type;accommodation_type;suburban_type;price;living_meters;year_of_construction;house_material_type;gas_type;water_supply_type;sewage_system
https://a.example/1;sale;suburban;house;9000000;145 м²;2021;Газобетонный блок;Магистральный по границе;Центральное;Нет`],
])('%s has its facts, and no others', async (_name, facts, feed) => {
  const [offer] = await read(feed);
  expect(offer.facts).toEqual(facts);
  expect(offer.dropped).toEqual([]);
});

/** An offer of a type and deal that has the fact. */
async function offerWith(fact, value) {
  const { types, deal: dealType = 'sale' } = FACTS[fact];
  const fields = { propertyType: types[0], dealType, price: dealType === 'rent' ? 80_000 : 9e6 };
  return (await read(own({ ...fields, [fact]: value })))[0];
}

test.each(FACT_NAMES)('%s is a column of our own format', async (name) => {
  const { kind, options, min } = FACTS[name];
  const value = { number: min, flag: true, choice: options?.[0], name: 'А', fraction: '1/4' }[kind];
  expect((await offerWith(name, value)).facts).toEqual({ [name]: value });
});

test.each([
  ['ceilingM', '3,02 м', 3.02],
  ['ceilingM', '3,115', 3.12],
  ['ceilingM', '270', 2.7],
  ['ceilingM', 0, undefined],
  ['repair', 'Без ремонта', 'none'],
  ['repair', 'None', undefined],
  ['repair', 'предчистовая', 'none'],
  ['repair', 'Чистовая', 'cosmetic'],
  ['repair', 'Евроремонт', 'euro'],
  ['bathroom', '1 раздельный', 'separate'],
  ['bathroom', '2 совмещенных', 'several'],
  ['bathroom', '1 совмещенный, 0 раздельных', 'combined'],
  ['bathroom', 1, undefined],
  ['material', 'Монолитно-кирпичный, монолитный', 'monolith'],
  ['material', 'Панельный, монолитный', undefined],
  ['material', 'Ж/б панели', 'panel'],
  ['material', 'Сталинский', undefined],
  ['hasLift', '1 пассажирский, 1 грузовой', true],
  ['hasLift', 'нет, нет', false],
  ['hasLift', '0,0', false],
  ['hasBalcony', '1 лоджия, 1 балкон', true],
  ['furnished', 'кухня', undefined],
  ['petsAllowed', 'можно с детьми и животными', true],
  ['petsAllowed', 'можно с детьми', undefined],
  ['utilitiesIncluded', 'комм. платежи включены (без счётчиков)', true],
  ['utilitiesIncluded', 'не включена', false],
  ['shortTerm', 'От года', false],
  ['isApartments', 'Вторичка Апартаменты', true],
  ['isApartments', false, undefined],
  ['completionYear', 'Секция 4 • Сдача корпуса 2 кв. 2023', 2023],
  ['yearBuilt', '2 005', 2005],
  ['completionYear', '2027-12-31', 2027],
  ['completionQuarter', 'IV квартал 2027', 4],
  ['completionQuarter', 'Сдача в 2 кв. 2026 — 3 кв. 2026', 3],
  ['completionQuarter', '2027', undefined],
  ['mkadKm', '38 км от МКАД', 38],
  ['feePct', 0, 0],
])('%s «%s» is %s', async (fact, text, value) => {
  const offer = await offerWith(fact, text);
  expect([offer.facts[fact], offer.dropped]).toEqual([value, []]);
});

test.each([
  ['yearBuilt', ', расположение, ремонт и ещё 12 параметров 2025'],
  ['yearBuilt', 1017],
  ['completionYear', 'Ипотека до 2030 года'],
  ['repair', 'ремонтом'],
  ['repair', 'Не требует ремонта'],
  ['hasBalcony', 'ами, террасами и лоджиями'],
  ['hasParking', 'на 50 мест'],
  ['hasLift', '- мусоропроводы не предусмотрены'],
  ['ceilingM', 'до 4,8 м в пентхаусах'],
  ['ceilingM', '27 м'],
  ['kitchenM2', '9 кв. м и спальня'],
  ['mkadKm', '40 минут'],
  ['feePct', '5 000 ₽'],
  ['deposit', '50%'],
  ['complex', 'Свет\nРасскажем больше'],
])('%s «%s» is dropped', async (fact, text) => {
  const offer = await offerWith(fact, text);
  expect(offer).toMatchObject(dropped(fact));
  expect(offer.facts).toEqual({});
});

test('a new-build with only a year of building is due in that year', async () => {
  expect(await read(own({ propertyType: 'newbuild', yearBuilt: 2028 }))).toMatchObject([
    { completionYear: 2028 },
  ]);
});

test('three areas in one cell give the living area and the kitchen', async () => {
  expect(await read(own({ areaM2: '54/32/9' }))).toMatchObject([
    { areaM2: 54, livingM2: 32, kitchenM2: 9 },
  ]);
});
