import { MAX_PHOTO_BYTES } from '@kvartal/shared';
import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { isSamePlace, saysMore } from '../features/my-listings/editor/pinned-address';
import { fill, openApp, press, signedInAccount, VALID_FLAT } from './support/app';
import { bitmaps, cachedFile } from './support/phone/photos';

const asset = (file, width = 1200, height = 900) => ({ uri: file.uri, width, height });
const photoCount = () => screen.queryAllByLabelText(/^Remove photo/).length;

async function pick(...assets) {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await press('Add photos');
}

test('a 48-megapixel photo is shrunk, and a JPEG that Android named .webp is taken', async () => {
  const account = await signedInAccount();
  await openApp('/editor');
  await fill(VALID_FLAT);
  const heavy = cachedFile('heavy.jpg', new Uint8Array(MAX_PHOTO_BYTES + 1));
  await pick(
    asset(heavy, 6048, 8064),
    asset(cachedFile('converted.webp')),
    asset(cachedFile('damaged.jpg'), 8064, 6048),
  );
  expect(screen.getByText('A photo must be a JPEG or PNG picture')).toBeOnTheScreen();
  expect(bitmaps).toEqual({ alive: 0, saved: [{ height: 3200, format: 'jpeg' }] });

  await press('Publish');
  expect((await account.api.ownListings()).items[0].photos).toHaveLength(2);
});

test('a picker that is cancelled, refused or never answers leaves the editor working', async () => {
  await signedInAccount();
  await openApp('/editor');
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Add photos');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  launchImageLibraryAsync.mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'ERR_FAILED_TO_READ_IMAGE' }),
  );
  await press('Add photos');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  await press('Add photos');
  await pick(asset(cachedFile('hall.jpg')));
  expect(photoCount()).toBe(1);
});

test.each([
  ['Лесная улица, 20', 'Лесная улица, 20, подъезд 2', true],
  ['Лесная улица, 20', 'лесная улица 20, 2-й подъезд, кв. 15', true],
  ['Лесная улица, 20, кв 3', 'Лесная улица, 20', true],
  ['Лесная улица, 20', 'Лесная улица, 20, вход со двора', true],
  ['Мытищи', 'Мытищи, Юбилейная улица, 16', true],
  ['', 'Лесная улица, 20', true],
  ['Лесная улица, 20', 'Лесная улица, 20а', false],
  ['Лесная улица, 20', 'Лесная улица, 20, корпус 2', false],
  ['Лесная улица, 20', 'Лесная улица, 2', false],
  ['Лесная улица, 20', 'Полевая улица, 20', false],
  ['Мытищи', 'Химки', false],
])('a pin for «%s» holds for «%s»: %s', (pinnedAt, typed, holds) => {
  expect(isSamePlace(pinnedAt, typed)).toBe(holds);
});

test('a suggestion replaces the text only if it says as much', () => {
  expect(saysMore('мыти', 'Мытищи, Московская область')).toBe(false);
  expect(saysMore('Мытищи, Юбилейная', 'Мытищи, Московская область')).toBe(true);
});
