import { Refusal, type RefusalCode } from '../../schemas/errors.ts';
import {
  MAX_ACTIVE_LISTINGS,
  MAX_FAVOURITES,
  MAX_OWN_LISTINGS,
  MAX_PHOTO_MB,
  MAX_PHOTOS,
  MAX_SAVED_SEARCHES,
} from './limits.ts';

type Wording = [code: RefusalCode, message: string, field?: string];

const REFUSALS = {
  signInNeeded: ['unauthenticated', 'Sign in to continue'],
  wrongSignIn: ['wrongCredentials', 'Wrong email or password'],
  wrongPassword: ['wrongCredentials', 'The current password is wrong', 'currentPassword'],
  wrongResetCode: ['wrongCredentials', 'The reset code is wrong or has expired', 'code'],
  wrongAppleToken: ['wrongCredentials', 'Apple did not confirm this sign-in'],
  emailTaken: ['emailTaken', 'An account with this email already exists', 'email'],
  moderatorsOnly: ['forbidden', 'Only moderators can do this'],
  noListing: ['notFound', 'No such listing'],
  noSearch: ['notFound', 'No such saved search'],
  notYours: ['forbidden', 'Only its publisher can change this listing'],
  hidden: ['forbidden', 'A moderator has hidden this listing'],
  notPublished: ['wrongState', 'This listing is a draft. Publish it first.'],
  alreadyPublished: ['wrongState', 'This listing is paused. Resume it instead.'],
  noPoint: ['invalid', 'The address was not found. Place a pin on the map.', 'address'],
  halfPoint: ['invalid', 'Send both lat and lng, or neither', 'lat'],
  outsideRegion: ['invalid', 'This place is outside Moscow and its region', 'address'],
  dealFixed: ['invalid', 'A published listing cannot switch between sale and rent', 'dealType'],
  shareArea: ['invalid', 'A share’s area must be its fraction of the whole area', 'areaM2'],
  foreignPhoto: ['invalid', 'Photos must be this listing’s own uploads, each once', 'photos'],
  notAPhoto: ['invalid', 'A photo must be a JPEG or PNG picture', 'photo'],
  photoTooLarge: ['tooLarge', `A photo can be at most ${MAX_PHOTO_MB} MB`, 'photo'],
} satisfies Record<string, Wording>;

export function refusal(reason: keyof typeof REFUSALS): Refusal {
  const [code, message, field]: Wording = REFUSALS[reason];
  return new Refusal(code, message, field ? [{ field, message }] : []);
}

const ALLOWANCES = {
  'active listings': MAX_ACTIVE_LISTINGS,
  'listings, drafts included': MAX_OWN_LISTINGS,
  'saved searches': MAX_SAVED_SEARCHES,
  favourites: MAX_FAVOURITES,
  'photos on a listing': MAX_PHOTOS,
};

/** Refuses one more of `things` to someone who already holds all that is allowed. */
export function ensureRoomFor(things: keyof typeof ALLOWANCES, held: number): void {
  if (held < ALLOWANCES[things]) return;
  throw new Refusal('limitReached', `You can have at most ${ALLOWANCES[things]} ${things}`);
}
