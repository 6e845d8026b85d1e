import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { loadMapping } from '../../../app/collector/formats/index.ts';
import { scratchDir } from '../../support/store.ts';
import { ADDRESS, own, read } from '../support.ts';

const example = (name) => loadMapping(join(import.meta.dirname, '../../../../docs/examples', name));

describe('our own columns', () => {
  const HEADER = 'id,dealType,propertyType,price,floor,metro';
  const CSV = `${HEADER}\n1,sale,flat,9000000,-1,Сокол|Аэропорт\n2,rent,room,30000,4,\n`;
  const OFFERS = [
    { id: '1', price: 9_000_000, floor: null, metro: ['Сокол', 'Аэропорт'] },
    { id: '2', dealType: 'rent', propertyType: 'room', floor: 4 },
  ];
  const OBJECTS = [own({ metro: ['Сокол', 'Аэропорт'] }), own({ ...OFFERS[1], price: 30_000 })];

  test.each([
    ['plain', CSV],
    ['semicolons and a BOM', `\ufeffsep=;\r\n${CSV.replaceAll(',', ';').replaceAll('\n', '\r\n')}`],
    ['tabs in UTF-16', Buffer.from(`\ufeff${CSV.replaceAll(',', '\t')}`, 'utf16le')],
    ['old Mac line ends', CSV.replaceAll('\n', '\r')],
    [
      'spaces and capitals',
      CSV.replace('dealType', 'Deal type').replaceAll(',', ' , ').replace('sale', 'SALE'),
    ],
    ['a title and empty rows', `Offers, "April"\n\n${CSV.replace('\n2', '\n,,,,,\n\n2')},,,,,`],
    ['a repeated header', CSV.replace('\n2', `\n${HEADER}\n2`)],
    ['whole numbers with a point', CSV.replace(/\d+/g, '$&.0')],
    ['no last line end', CSV.trim()],
    ['a JSON array', ` [\n${OBJECTS.join(',\n')}\n]\n`],
    ['JSON Lines', `\n${OBJECTS.join('\r\n\r\n')}`],
  ])('%s', async (_name, file) => {
    expect(await read(file)).toMatchObject(OFFERS);
  });

  test('a row with too many or too few cells is rejected, not shifted', async () => {
    const rows = await read(
      `${HEADER}\n1,sale,flat,9,000,000,4,\n2,sale,flat\n3,sale,flat,9000000,4,ЖК "Свет"\n`,
    );
    expect(rows).toMatchObject([
      { id: '1', detail: 'line 2: the row has 8 cells and the header 6' },
      { id: '2', reason: 'unreadable-value' },
      { id: '3', metro: ['ЖК "Свет"'] },
    ]);
  });

  test('a quoted cell may begin with a quote and span lines', async () => {
    const file =
      'id,dealType,propertyType,price,description\n1,sale,flat,9000000,"""Свет""\nрядом"\n';
    expect(await read(file)).toMatchObject([{ description: '"Свет"\nрядом' }]);
  });

  test('a table with no rows has no offers', async () => {
    expect([await read(HEADER), await read('[]')]).toEqual([[], []]);
  });

  test('an item that is no object is rejected', async () => {
    expect(await read(`[null, 5, ${own()}]`)).toMatchObject([
      { id: null },
      { id: null },
      { id: '1' },
    ]);
  });
});

describe('the cianparser layout', () => {
  const START = 'author;author_type;url;location;deal_type;accommodation_type';

  test('flats for sale and to let', async () => {
    const file = `${START};floor;floors_count;rooms_count;total_meters;price_per_month;commissions;price;street;house_number;underground
Анна;homeowner;https://a.example/1/;Москва;sale;flat;10;18;-1;32.0;-1;0;13590000; Лесная;7к1;Сокол
Дом;realtor;https://a.example/2/;Москва;rent;flat;3;9;2;54.5;60000;50;-1;;7;
`;
    expect(await read(file)).toMatchObject([
      {
        id: 'https://a.example/1/',
        price: 13_590_000,
        areaM2: 32,
        rooms: null,
        sellerType: 'owner',
        address: 'Москва, Лесная, 7к1',
      },
      { dealType: 'rent', price: 60_000, feePct: 50, sellerType: 'agency', address: 'Москва' },
    ]);
  });

  test('suburban property', async () => {
    const row = (type, n) =>
      `;;https://a.example/${n}/;Истра;sale;suburban;${type};5000000;2,7 сот.;145 м²;79160000001;(55.9, 36.8)`;
    const file = [
      `${START};suburban_type;price;land_plot;living_meters;phone;coordinates`,
      ...['house', 'land-plot', 'house-part'].map(row),
    ].join('\n');
    expect(await read(file)).toMatchObject([
      {
        propertyType: 'house',
        areaM2: 145,
        landM2: 270,
        phone: '+79160000001',
        lat: 55.9,
        lng: 36.8,
      },
      { propertyType: 'plot', areaM2: 270 },
      { propertyType: 'share', areaM2: 145, landM2: 270 },
    ]);
  });
});

describe('mappings', () => {
  test('the Avito example', async () => {
    const file = `Название,Цена,Адрес,Продавец,ID объявления,Площадь кухни,Тип участия,Срок сдачи,Геолокация,Ссылка,Жилая площадь,Высота потолков,Ремонт,Санузел,Балкон или лоджия,Мебель,Год постройки,Тип дома,Пассажирский лифт,Грузовой лифт,Парковка,Вид сделки
"2-к. квартира, 54,3 м², 5/12 эт.",15000000,"${ADDRESS}",Дом,41,10 м²,ДДУ,Сдача в 4 кв. 2027,"37.59,55.78",https://a.example/41,30 м²,3 м,евро,7,лоджия,есть,,монолитный,1,нет,подземная,возможна ипотека
`;
    expect(await read(file, { mapping: await example('avito-export-mapping.json') })).toMatchObject(
      [
        {
          id: '41',
          propertyType: 'newbuild',
          areaM2: 54.3,
          floor: 5,
          lat: 55.78,
          facts: {
            kitchenM2: 10,
            livingM2: 30,
            ceilingM: 3,
            repair: 'euro',
            hasBalcony: true,
            completionYear: 2027,
            completionQuarter: 4,
            material: 'monolith',
            hasLift: true,
            hasParking: true,
            mortgageAllowed: true,
          },
        },
      ],
    );
  });

  test('the CIAN example', async () => {
    const file = JSON.stringify([
      {
        offer_id: 7,
        title: 'Студия, 24 м²',
        price: '60 000 ₽/мес.',
        floor: 3,
        total_floors: 9,
        city: 'Москва',
        street: 'Лесная улица',
        building: '7',
        metro: 'м. Сокол',
        deposit: 'без залога',
        rental_period: 'На несколько месяцев',
      },
    ]);
    expect(await read(file, { mapping: await example('cian-export-mapping.json') })).toMatchObject([
      {
        id: '7',
        dealType: 'rent',
        price: 60_000,
        rooms: 0,
        areaM2: 24,
        address: ADDRESS,
        metro: ['Сокол'],
        deposit: 0,
        shortTerm: true,
      },
    ]);
  });

  test("a page of an API, with nested keys, units and the source's own words", async () => {
    const mapping = {
      records: 'data.items',
      constants: { dealType: 'sale', propertyType: 'house' },
      columns: {
        id: 'key',
        price: { column: 'cost.value', unit: 'млн' },
        propertyType: { column: 'kind', values: { L: 'plot', '?': null } },
        landM2: { column: 'land', unit: 'сот.' },
        photos: 'pictures.url',
      },
    };
    const items = ['l', '?'].map((kind) => ({
      key: kind,
      kind,
      cost: { value: 2.5 },
      land: 6,
      pictures: [{ url: 'https://a.example/1' }, { url: 'https://a.example/2' }],
    }));
    expect(
      await read(JSON.stringify({ page: [1], data: { items }, next: null }), { mapping }),
    ).toMatchObject([
      { propertyType: 'plot', price: 2_500_000, areaM2: 600, photos: { length: 2 } },
      { propertyType: 'house', landM2: 600 },
    ]);
    expect(await read('{"data":{"items":[]}}', { mapping })).toEqual([]);
    await expect(read('{"error":"busy"}', { mapping })).rejects.toThrow(
      'no list of offers at "data.items"',
    );
  });

  test.each([
    ['{"columns":{"id":"a","price":"b","cost":"c"}}', 'cost'],
    ['{"columns":{"price":"b"}}', 'id or url'],
    ['{"columns":{"id":"a","price":5}}', 'columns.price must be a column name'],
    ['{"colums":{}}', 'colums'],
    ['{"columns":', 'JSON'],
  ])('the mapping %s is refused, naming %s', async (text, cause) => {
    const folder = scratchDir();
    writeFileSync(join(folder, 'mapping.json'), text);
    await expect(loadMapping(join(folder, 'mapping.json'))).rejects.toThrow(cause);
  });
});
