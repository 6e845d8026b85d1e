import { sellerKey } from './same-seller.ts';

const wordSet = (words: string) => new Set(words.split(/\s+/));

// prettier-ignore
const GIVEN_NAMES = wordSet(`
  александр алексей альберт анатолий андрей антон аркадий арсений артем артур богдан борис вадим валентин валерий василий
  виктор виталий владимир владислав вячеслав геннадий георгий глеб григорий давид данил даниил денис дмитрий евгений егор
  захар иван игорь илья кирилл клим константин лев леонид максим марат марк матвей михаил никита николай олег павел петр
  ринат роман руслан рустам семен сергей станислав степан тимофей тимур федор филипп эдуард юрий яков ярослав
  александра алена алина алиса алла анастасия ангелина анжела анна антонина валентина валерия варвара вера вероника виктория
  галина дарья диана дина евгения екатерина елена елизавета жанна зоя инга инна ирина карина кира кристина ксения лана лариса
  лидия лилия любовь людмила маргарита марина мария надежда наталия наталья нина оксана олеся ольга полина раиса регина рита
  светлана софия софья тамара татьяна ульяна эльвира юлия яна
  аня вика володя даша дима женя ира катя лена маша миша настя наташа оля саша света таня юля
  alex alexander alexandr alexey andrey andrew anton artem denis dmitry dmitriy evgeny igor ilya ivan kirill maksim maxim
  michael mikhail nikita nikolay oleg pavel roman sergei sergey victor vladimir yuri
  alina anastasia ann anna daria ekaterina elena helen irina julia kate ksenia maria marina natalia natalya olga
  svetlana tatiana tatyana victoria yulia`);

const SURNAME =
  /^\p{L}{2,}(?:(?:ов|ев|ин|ын|ov|ev|in)[аa]?|[сц]к(?:ий|ая)|sk(?:y|iy|aya)|ко|ko|[ую]к|ян|дзе|швили|вич|вна)$/u;

/** What a private seller, or a site on their behalf, writes in place of a name. */
const NO_ORGANISATION =
  /собственни|хозя[ий]|владел|частн|посредник|пользовател|^id ?\d+$|^(?:компания|ри[еэ]лтор|продавец)$|^ип /;

const TRADE =
  /недвижим|агентств|ри[еэ]лт|эстейт|девелоп|инвест|групп|компани|квартир|магазин|центр|estate|realt|propert|develop|group|agency|broker|home|capital|(?:^| )(?:ооо|ао|зао|пао|ан|гк|жк|сз)(?: |$)/;

/** Firms whose one-word names could pass for a person's. */
const KNOWN_FIRMS = wordSet(
  'владис этажи инком миэль самолет брусника мангазея domofond whitewill',
);

/**
 * Whether a seller's name is a firm's. Many private sellers share a name, so a doubtful one is
 * taken for a person's: any with a given name in it, and a single ordinary word.
 */
export function isOrganisation(name: string): boolean {
  const key = sellerKey(name) ?? '';
  const words = key.match(/\p{L}+/gu) ?? [];
  if (words.length === 0 || NO_ORGANISATION.test(key)) return false;
  if (words.some((word) => GIVEN_NAMES.has(word))) return false;
  if (TRADE.test(key) || words.some((word) => KNOWN_FIRMS.has(word))) return true;
  if (words.some((word) => SURNAME.test(word))) return false;
  // Initials do not make a second word.
  const isPhrase = words.filter((word) => word.length > 1).length > 1;
  return isPhrase || /^.+\p{Lu}{2}|\p{Ll}\p{Lu}/u.test(name);
}
