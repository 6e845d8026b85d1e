import type english from '../en/common';
import type { RussianOf } from '../translation';

export default {
  pageTitle: '{{title}} · Квартал',
  tabs: {
    search: 'Поиск',
    map: 'Карта',
    favourites: 'Избранное',
    myListings: 'Мои',
    profile: 'Профиль',
  },
  deal: { sale: 'Купить', rent: 'Снять' },
  seller: { owner: 'Собственник', agency: 'Агентство', unknown: 'Тип продавца не указан' },
  back: 'Назад',
  close: 'Закрыть',
  cancel: 'Отмена',
  done: 'Готово',
  save: 'Сохранить',
  delete: 'Удалить',
  retry: 'Повторить',
  removeNamed: 'Убрать: {{name}}',
  loading: 'Загрузка',
  slow: 'Загрузка идёт дольше обычного',
  failed: 'Что-то пошло не так',
  noConnection: 'Нет соединения',
  checkConnection: 'Сервер недоступен. Проверьте подключение и попробуйте ещё раз.',
  notFound: {
    title: 'Страница не найдена',
    message: 'Возможно, в ссылке опечатка или она устарела.',
    action: 'Перейти к поиску',
  },
  places: {
    suggestions: 'Подсказки',
    searching: 'Ищем…',
    failed: 'Не удалось загрузить подсказки',
    noMatch: 'Ничего не нашлось. Проверьте написание или введите улицу или станцию рядом.',
    kind: {
      house: 'Дом',
      complex: 'Жилой комплекс',
      street: 'Улица',
      station: 'Станция',
      settlement: 'Населённый пункт',
      district: 'Район',
    },
  },
} satisfies RussianOf<typeof english>;
