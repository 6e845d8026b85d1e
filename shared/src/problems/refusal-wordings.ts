import { MAX_PHOTO_MB } from '../domain/limits.ts';

/** Why a call can be turned down: its HTTP code, the field at fault if there is one, and its words. */
export const REFUSAL_WORDINGS = {
  signInNeeded: {
    code: 'unauthenticated',
    en: 'Sign in to continue',
    ru: 'Войдите, чтобы продолжить',
  },
  accountDeleted: {
    code: 'unauthenticated',
    en: 'This account has been deleted',
    ru: 'Этот аккаунт удалён',
  },
  wrongSignIn: {
    code: 'wrongCredentials',
    en: 'Wrong email or password',
    ru: 'Неверная почта или пароль',
  },
  wrongPassword: {
    code: 'wrongCredentials',
    field: 'currentPassword',
    en: 'The current password is wrong',
    ru: 'Текущий пароль неверен',
  },
  wrongResetCode: {
    code: 'wrongCredentials',
    field: 'code',
    en: 'The reset code is wrong or has expired',
    ru: 'Код сброса неверен или устарел',
  },
  lockedOut: {
    code: 'lockedOut',
    en: 'Too many wrong passwords. Wait {minutes} minutes.',
    ru: 'Слишком много неверных паролей. Подождите {minutes} мин.',
  },
  wrongAppleToken: {
    code: 'wrongCredentials',
    en: 'Apple did not confirm this sign-in',
    ru: 'Apple не подтвердила этот вход',
  },
  appleUnreachable: {
    code: 'unavailable',
    en: 'Apple cannot be reached. Try again shortly.',
    ru: 'Нет связи с Apple. Повторите чуть позже.',
  },
  appleNotSetUp: {
    code: 'forbidden',
    en: 'Sign in with Apple is not set up on this server',
    ru: 'На этом сервере не настроен вход через Apple',
  },
  emailTaken: {
    code: 'emailTaken',
    field: 'email',
    en: 'An account with this email already exists',
    ru: 'Аккаунт с этой почтой уже есть',
  },
  moderatorsOnly: {
    code: 'forbidden',
    en: 'Only moderators can do this',
    ru: 'Это доступно только модераторам',
  },

  noListing: { code: 'notFound', en: 'No such listing', ru: 'Такого объявления нет' },
  noOffer: {
    code: 'notFound',
    en: 'That offer is no longer in this listing',
    ru: 'Этого источника в объявлении больше нет',
  },
  onlyOffer: {
    code: 'wrongState',
    en: 'A listing’s only offer cannot be split off',
    ru: 'Единственный источник нельзя отделить',
  },
  noSearch: { code: 'notFound', en: 'No such saved search', ru: 'Такого сохранённого поиска нет' },
  noPhoto: { code: 'notFound', en: 'No such photo', ru: 'Такого фото нет' },
  notYours: {
    code: 'forbidden',
    en: 'Only its publisher can change this listing',
    ru: 'Изменить объявление может только его автор',
  },
  hidden: {
    code: 'forbidden',
    en: 'A moderator has hidden this listing',
    ru: 'Объявление скрыто модератором',
  },
  notPublished: {
    code: 'wrongState',
    en: 'This listing is a draft. Publish it first.',
    ru: 'Это черновик. Сначала опубликуйте его.',
  },
  alreadyPublished: {
    code: 'wrongState',
    en: 'This listing is paused. Resume it instead.',
    ru: 'Объявление приостановлено. Возобновите его.',
  },
  noLongerDraft: {
    code: 'wrongState',
    en: 'This listing is already published, so saving would change it for everyone',
    ru: 'Объявление уже опубликовано: изменения увидят все',
  },
  changedElsewhere: {
    code: 'wrongState',
    en: 'This was changed on another device',
    ru: 'Это уже изменили на другом устройстве',
  },
  noPoint: {
    code: 'invalid',
    field: 'address',
    en: 'The address was not found. Place a pin on the map.',
    ru: 'Адрес не найден. Поставьте метку на карте.',
  },
  halfPoint: {
    code: 'invalid',
    field: 'lat',
    en: 'Send both lat and lng, or neither',
    ru: 'Нужны обе координаты или ни одной',
  },
  outsideRegion: {
    code: 'invalid',
    field: 'address',
    en: 'This place is outside Moscow and its region',
    ru: 'Это место за пределами Москвы и области',
  },
  pinFarFromHouse: {
    code: 'invalid',
    field: 'address',
    en: 'The pin is {km} km from this address. Move it, or correct the address.',
    ru: 'Метка в {km} км от этого адреса. Передвиньте её или исправьте адрес.',
  },
  dealFixed: {
    code: 'invalid',
    field: 'dealType',
    en: 'A published listing cannot switch between sale and rent',
    ru: 'У опубликованного объявления нельзя сменить тип сделки',
  },
  shareArea: {
    code: 'invalid',
    field: 'areaM2',
    en: 'A share’s area must be its fraction of the whole area',
    ru: 'Площадь доли должна соответствовать её размеру и общей площади',
  },

  foreignPhoto: {
    code: 'invalid',
    field: 'photos',
    en: 'Photos must be this listing’s own uploads, each once',
    ru: 'Можно оставить только фото этого объявления, без повторов',
  },
  notOnePhoto: {
    code: 'invalid',
    en: 'Send one photo per request, as multipart/form-data',
    ru: 'Отправляйте по одному фото за раз',
  },
  notAPhoto: {
    code: 'invalid',
    field: 'photo',
    en: 'A photo must be a JPEG or PNG picture',
    ru: 'Фото должно быть в формате JPEG или PNG',
  },
  photoTooLarge: {
    code: 'tooLarge',
    field: 'photo',
    en: `A photo can be at most ${MAX_PHOTO_MB} MB`,
    ru: `Фото должно быть не больше ${MAX_PHOTO_MB} МБ`,
  },
  photoMegapixels: {
    code: 'invalid',
    field: 'photo',
    en: 'A photo can have at most {max} megapixels',
    ru: 'В фото должно быть не больше {max} мегапикселей',
  },
  progressiveMegapixels: {
    code: 'invalid',
    field: 'photo',
    en: 'A progressive or interlaced photo can have at most {max} megapixels',
    ru: 'В фото с прогрессивной развёрткой должно быть не больше {max} мегапикселей',
  },
  photoSide: {
    code: 'invalid',
    field: 'photo',
    en: 'A photo can have at most {max} pixels a side',
    ru: 'Сторона фото должна быть не больше {max} пикселей',
  },
  photosBusy: {
    code: 'rateLimited',
    en: 'The server is busy with other photos. Try again shortly.',
    ru: 'Сервер занят другими фото. Повторите чуть позже.',
  },

  activeListingsLimit: {
    code: 'limitReached',
    en: 'You can have at most {max} active listings',
    ru: 'Можно иметь не больше {max} активных объявлений',
  },
  listingsLimit: {
    code: 'limitReached',
    en: 'You can have at most {max} listings, drafts included',
    ru: 'Можно иметь не больше {max} объявлений вместе с черновиками',
  },
  searchesLimit: {
    code: 'limitReached',
    en: 'You can have at most {max} saved searches',
    ru: 'Можно сохранить не больше {max} поисков',
  },
  favouritesLimit: {
    code: 'limitReached',
    en: 'You can have at most {max} favourites',
    ru: 'В избранном может быть не больше {max} объявлений',
  },
  photosLimit: {
    code: 'limitReached',
    en: 'You can have at most {max} photos on a listing',
    ru: 'В объявлении может быть не больше {max} фото',
  },

  bodyTooLarge: {
    code: 'tooLarge',
    en: 'A request body can be at most {kilobytes} KB',
    ru: 'Запрос должен быть не больше {kilobytes} КБ',
  },
  tooManyRequests: {
    code: 'rateLimited',
    en: 'Too many requests. Try again in a minute.',
    ru: 'Слишком много запросов. Повторите через минуту.',
  },
  outage: {
    code: 'unavailable',
    en: '{cause}. Try again shortly.',
    ru: 'Сервер временно недоступен. Повторите чуть позже.',
  },
  serverFault: {
    code: 'internal',
    en: 'Something went wrong on the server',
    ru: 'На сервере произошла ошибка',
  },
} as const;
