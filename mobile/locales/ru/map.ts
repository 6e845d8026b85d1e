import type english from '../en/map';
import type { RussianOf } from '../translation';

export default {
  label: 'Карта',
  searchArea: 'Искать в этой области',
  withoutPosition_one: '{{count, grouped}} объявление без точки на карте',
  withoutPosition_few: '{{count, grouped}} объявления без точки на карте',
  withoutPosition_many: '{{count, grouped}} объявлений без точки на карте',
  withoutPosition_other: '{{count, grouped}} объявления без точки на карте',
  listings_one: '{{count, grouped}} объявление',
  listings_few: '{{count, grouped}} объявления',
  listings_many: '{{count, grouped}} объявлений',
  listings_other: '{{count, grouped}} объявления',
  cluster: '{{listings}} от {{price}}',
  list: 'Список',
  nothingHere: 'Здесь нет объявлений',
  showAll: 'Показать все',
  nothingAnywhere: 'По этим фильтрам на карте ничего нет',
  failed: 'Не удалось загрузить объявления',
  pinGone: 'Эти объявления только что пропали из поиска.',
  more: 'Показать ещё',
  moreFailed: 'Не загрузилось. Повторить',
  noMap: {
    title: 'Карта недоступна',
    expoGo: 'Expo Go не показывает карты на Android. Установите сборку приложения.',
    noKey: 'В этой сборке приложения нет ключа Google Maps.',
  },
  zoomIn: 'Приблизить',
  zoomOut: 'Отдалить',
  placedPin: 'Выбранная точка',
  placeAtCentre: 'Поставить точку в центр',
} satisfies RussianOf<typeof english>;
