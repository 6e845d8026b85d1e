// In every wording, `{name}` stands for a value that comes with the reason.

/** Faults of any value. They do not say whose, so they are shown beside a field or after its name. */
export const CHECK_WORDINGS = {
  required: { en: 'Fill this in', ru: 'Заполните это поле' },
  notANumber: { en: 'Enter a number', ru: 'Введите число' },
  notWhole: { en: 'Enter a whole number', ru: 'Введите целое число' },
  range: { en: 'Must be from {min} to {max}', ru: 'Нужно число от {min} до {max}' },
  wholeRange: {
    en: 'Must be a whole number from {min} to {max}',
    ru: 'Нужно целое число от {min} до {max}',
  },
  atLeast: { en: 'Must be at least {min}', ru: 'Нужно число не меньше {min}' },
  above: { en: 'Must be more than {min}', ru: 'Нужно число больше {min}' },
  atMost: { en: 'Must be at most {max}', ru: 'Нужно число не больше {max}' },
  below: { en: 'Must be less than {max}', ru: 'Нужно число меньше {max}' },
  tooShort: { en: 'Must have at least {min} characters', ru: 'Нужно не меньше {min} символов' },
  tooLong: { en: 'Must have at most {max} characters', ru: 'Можно не больше {max} символов' },
  tooMany: { en: 'Choose at most {max}', ru: 'Можно выбрать не больше {max}' },
  notAChoice: { en: 'Must be one of: {choices}', ru: 'Нужно одно из значений: {choices}' },
  nulCharacter: { en: 'Must not contain a NUL character', ru: 'Уберите невидимый символ NUL' },
  /** A fault that only a program can make. Its detail is for the programmer, and stays English. */
  malformed: { en: '{detail}', ru: 'Сервер не принял запрос ({detail})' },
} as const;

/** Faults of one particular field, which read as whole sentences. */
export const FIELD_WORDINGS = {
  badEmail: { en: 'Enter a valid email address', ru: 'Введите адрес почты правильно' },
  noPassword: { en: 'Enter your password', ru: 'Введите пароль' },
  shortPassword: {
    en: 'Password must have at least {min} characters',
    ru: 'В пароле должно быть не меньше {min} символов',
  },
  noResetCode: { en: 'Enter the reset code', ru: 'Введите код сброса' },
  badPhone: { en: 'Phone must be +7 and 10 digits', ru: 'Номер должен состоять из +7 и 10 цифр' },
  noSearchName: { en: 'Name the search', ru: 'Назовите поиск' },

  priceRange: { en: 'Price must be from {min} to {max}', ru: 'Цена должна быть от {min} до {max}' },
  areaRange: {
    en: 'Area must be from {min} to {max} m²',
    ru: 'Площадь должна быть от {min} до {max} м²',
  },
  landRange: {
    en: 'Land must be from {min} to {max} m²',
    ru: 'Участок должен быть от {min} до {max} м²',
  },
  sotkaRange: {
    en: 'Land must be from {min} to {max} sotki',
    ru: 'Участок должен быть от {min} до {max} соток',
  },
  roomsRange: {
    en: 'Rooms must be from {min} to {max}',
    ru: 'Комнат может быть от {min} до {max}',
  },
  floorRange: { en: 'Floor must be from {min} to {max}', ru: 'Этаж должен быть от {min} до {max}' },
  floorsRange: {
    en: 'Total floors must be from {min} to {max}',
    ru: 'Этажей может быть от {min} до {max}',
  },
  floorAboveTotal: { en: 'Floor exceeds total floors', ru: 'Этаж выше, чем этажей в доме' },
  partAboveArea: {
    en: 'A part of the home cannot be larger than all of it, {area} m²',
    ru: 'Не может быть больше общей площади, {area} м²',
  },
  wholeBelowArea: {
    en: 'The whole flat must be larger than the room, {area} m²',
    ru: 'Вся квартира должна быть больше комнаты, {area} м²',
  },
  badFraction: {
    en: 'Enter the share as a fraction below one, such as 1/4',
    ru: 'Введите долю дробью меньше единицы, например 1/4',
  },
  noAddress: { en: 'Enter the address', ru: 'Введите адрес' },
  longDescription: {
    en: 'Description must be at most {max} characters',
    ru: 'В описании может быть не больше {max} символов',
  },
} as const;
