/**
 * The shared schemas and the server speak English. These are their sentences in Russian,
 * with # in place of each number, so that a changed limit needs no new translation.
 */
export const SERVER_MESSAGES: Record<string, string> = {
  'Check this value': 'Проверьте значение',
  'Enter a valid email address': 'Введите адрес почты правильно',
  'Enter your password': 'Введите пароль',
  'Password must have at least # characters': 'В пароле должно быть не меньше # символов',
  'Enter the reset code': 'Введите код сброса',
  'Phone must be +# and # digits': 'Номер должен состоять из +# и # цифр',
  'Name the search': 'Назовите поиск',
  'Price must be from # to #': 'Цена должна быть от # до #',
  'Area must be from # to # m²': 'Площадь должна быть от # до # м²',
  'Land must be from # to # m²': 'Участок должен быть от # до # м²',
  'Rooms must be from # to #': 'Комнат может быть от # до #',
  'Floor must be from -# to #': 'Этаж должен быть от −# до #',
  'Total floors must be from # to #': 'Этажей может быть от # до #',
  'Floor exceeds total floors': 'Этаж выше, чем этажей в доме',
  'Enter the address': 'Введите адрес',
  'Description must be at most # characters': 'В описании может быть не больше # символов',

  'Sign in to continue': 'Войдите, чтобы продолжить',
  'Wrong email or password': 'Неверная почта или пароль',
  'The current password is wrong': 'Текущий пароль неверен',
  'The reset code is wrong or has expired': 'Код сброса неверен или устарел',
  'Too many wrong passwords. Wait # minutes.': 'Слишком много неверных паролей. Подождите # мин.',
  'Apple did not confirm this sign-in': 'Apple не подтвердила этот вход',
  'Apple cannot be reached. Try again shortly.': 'Нет связи с Apple. Повторите чуть позже.',
  'Sign in with Apple is not set up on this server': 'На этом сервере не настроен вход через Apple',
  'An account with this email already exists': 'Аккаунт с этой почтой уже есть',
  'Only moderators can do this': 'Это доступно только модераторам',
  'No such listing': 'Такого объявления нет',
  'No such saved search': 'Такого сохранённого поиска нет',
  'Only its publisher can change this listing': 'Изменить объявление может только его автор',
  'A moderator has hidden this listing': 'Объявление скрыто модератором',
  'This listing is a draft. Publish it first.': 'Это черновик. Сначала опубликуйте его.',
  'This listing is paused. Resume it instead.': 'Объявление приостановлено. Возобновите его.',
  'The address was not found. Place a pin on the map.':
    'Адрес не найден. Поставьте метку на карте.',
  'This place is outside Moscow and its region': 'Это место за пределами Москвы и области',
  'A share’s area must be its fraction of the whole area':
    'Площадь доли должна соответствовать её размеру и общей площади',
  'A published listing cannot switch between sale and rent':
    'У опубликованного объявления нельзя сменить тип сделки',
  'Photos must be this listing’s own uploads, each once':
    'Можно оставить только фото этого объявления, без повторов',
  'A photo must be a JPEG or PNG picture': 'Фото должно быть в формате JPEG или PNG',
  'A photo can be at most # MB': 'Фото должно быть не больше # МБ',
  'A photo can have at most # megapixels': 'В фото должно быть не больше # мегапикселей',
  'You can have at most # active listings': 'Можно иметь не больше # активных объявлений',
  'You can have at most # listings, drafts included':
    'Можно иметь не больше # объявлений вместе с черновиками',
  'You can have at most # saved searches': 'Можно сохранить не больше # поисков',
  'You can have at most # favourites': 'В избранном может быть не больше # объявлений',
  'You can have at most # photos on a listing': 'В объявлении может быть не больше # фото',
  'Something went wrong on the server': 'На сервере произошла ошибка',
};
