import type { FactName } from '@kvartal/shared';

/** A word that sources do use for the fact, but that tells us nothing. */
export const SILENT = 'silent';

const SUPPLY = {
  true: String.raw`(?:магистраль|централь|автоном|баллон)н(?:ый|ая|ое)(?: газ)?(?: в доме| по границе)?
    в доме|на участке|по границе(?: участка)?|подключен[ао]?|газгольдер
    скважина|колодец|септик|выгребная яма|станция биоочистки`,
  [SILENT]: 'в перспективе|возможно подключение',
};
const LODGERS = 'можно с детьми и животными';

/**
 * The words of real files, as patterns that must match the whole of a folded value. A line break
 * is another alternative. Yes and no, and a choice's own options, need no entry here.
 */
export const FACT_WORDS: Partial<Record<FactName, Record<string, string>>> = {
  isApartments: {
    true: '(?:вторичка |новостройка )?апартаменты',
    false: 'квартира|(?:вторичка|новостройка)(?: пентхаус)?|пентхаус',
  },
  isAuction: { true: 'аукцион|торги' },
  vatExcluded: {
    true: '(?:vat)?notincluded|ндс не включен|без учета ндс|плюс ндс',
    false: '(?:vat)?included|usn|усн|ндс включен|включая ндс|с ндс',
  },
  repair: {
    none: `no|without|rough|prefine|без (?:ремонта|отделки)|требу(?:ет|ется)(?: ремонта?)?|отсутствует|нет
      (?:черновая|предчистовая)(?: отделка)?|под чистовую(?: отделку)?|white ?box`,
    cosmetic: `fine|finewithfurniture|turnkey|(?:косметический|хороший)(?: ремонт)?
      чистовая(?: отделка| с мебелью)?|с отделкой|(?:отделка )?под ключ`,
    euro: 'евро(?:[- ]?ремонт)?',
    designer: 'design|дизайнерский(?: ремонт)?',
    [SILENT]: 'да|есть|частичный ремонт',
  },
  bathroom: {
    combined: '(?:1 )?совмещенн?ый',
    separate: '(?:1 )?раздельный',
    several: String.raw`несколько|более одного|(?:[2-9]|[1-9]\d)(?:\.0)?(?: (?:совмещенн?|раздельн)ы[йх]| и более)?`,
    [SILENT]: String.raw`[01](?:\.0)?|0 (?:совмещенн?|раздельн)ы[йх]|в доме|на улице`,
  },
  hasBalcony: { true: '(?:[1-9] )?(?:балкон(?:а|ов)?|лоджи[яий])|несколько' },
  furnished: {
    true: 'с мебелью|хранение одежды|спальные места',
    false: 'без мебели',
    [SILENT]: 'кухня',
  },
  material: {
    panel: 'панель(?:ный)?|жб панели',
    brick: 'кирпич(?:ный)?',
    monolith: 'monolithbrick|монолит(?:ный|(?:но)?-кирпич(?:ный)?)?|кирпич(?:но)?-монолит(?:ный)?',
    block: `(?:aerocrete|foamconcrete|gassilicate)block|блочный
      (?:газо|пено)?блоки?|(?:газобетонный|газосиликатный|пенобетонный) блок`,
    wood: 'boards|wireframe|дерево|деревянный|брус|бревно|каркасный|щитовой',
    [SILENT]: `old|stalin|сталинский|старый фонд|железобетонный|металл|сэндвич-панели
      экспериментальные материалы`,
  },
  hasLift: { true: String.raw`[1-9]\d? (?:пассажирски[йх]|грузов(?:ой|ых))|пассажирский|грузовой` },
  hasParking: {
    true: `ground|multilevel|open|roof|underground|гараж|парковочное место|на улице|в здании|на крыше
      (?:наземная )?многоуровневая|наземная|подземная|гостевая|закрытая|открытая(?: во дворе)?|за шлагбаумом во дворе`,
  },
  hasGas: SUPPLY,
  hasWater: SUPPLY,
  hasElectricity: SUPPLY,
  hasSewer: SUPPLY,
  mortgageAllowed: {
    true: 'возможна(?: ипотека)?|можно в ипотеку',
    [SILENT]: 'прямая продажа|продажа доли|аукцион',
  },
  utilitiesIncluded: {
    true: String.raw`(?:комм\. платежи )?включен[аыо]?(?: \((?:без счетчиков|счетчики включены)\))?
      оплачива[ею]тся собственником`,
    false: String.raw`(?:комм\. платежи )?не включен[аыо]?|оплачива[ею]тся арендатором`,
  },
  shortTerm: {
    true: 'fewmonths|(?:на )?несколько месяцев',
    false: 'longterm|от года|(?:на )?длительный(?: срок)?',
  },
  petsAllowed: {
    true: `${LODGERS}|можно(?: с животными)?`,
    false: 'нельзя|без животных',
    [SILENT]: 'можно с детьми',
  },
  childrenAllowed: {
    true: `${LODGERS}|можно(?: с детьми)?`,
    false: 'нельзя|без детей',
    [SILENT]: 'можно с животными',
  },
};
