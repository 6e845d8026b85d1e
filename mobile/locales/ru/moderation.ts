import type english from '../en/moderation';
import type { RussianOf } from '../translation';

export default {
  report: 'Пожаловаться',
  reportTitle: 'Жалоба',
  reason: 'Что не так?',
  chooseReason: 'Выберите причину',
  reasons: {
    sold: 'Уже продано или сдано',
    wrongPrice: 'Неверная цена',
    fake: 'Фальшивое объявление',
    agentAsOwner: 'Агент под видом собственника',
    notSameHome: 'Объединены разные объекты',
    other: 'Другое',
  },
  note: 'Комментарий (необязательно)',
  send: 'Отправить жалобу',
  sent: 'Спасибо. Модератор проверит объявление.',
  queue: 'Очередь модерации',
  hide: 'Скрыть',
  dismiss: 'Отклонить',
  unhide: 'Вернуть',
  lists: { reported: 'Жалобы', hidden: 'Скрытые' },
  noneHidden: 'Скрытых объявлений нет',
  noneHiddenHint: 'Отсюда можно вернуть объявление, которое скрыл модератор.',
  done: {
    hide: 'Объявление скрыто',
    unhide: 'Объявление больше не скрыто',
    dismiss: 'Жалобы отклонены',
  },
  split: {
    compare: 'Сравнить источники',
    action: 'Отделить',
    actionOn: 'Отделить объявление на {{site}}',
    title: 'Отделить объявление на {{site}}?',
    message:
      'Оно станет отдельным, вместе со своей историей, и больше не объединится с остальными.',
    done: 'Объявление отделено',
    single: 'У этого объявления один источник.',
  },
  empty: 'Открытых жалоб нет',
  emptyHint: 'Здесь появятся объявления, на которые пожаловались.',
  closed: 'Только для модераторов',
  closedHint: 'Для этого экрана нужен аккаунт модератора.',
} satisfies RussianOf<typeof english>;
