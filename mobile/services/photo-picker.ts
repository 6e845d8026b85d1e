import { ensurePhoto, MAX_PHOTO_BYTES, refusal } from '@kvartal/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { readPickedPhoto } from './photo-shelf';

/** Twice the side that the server keeps. More only makes the upload longer. */
const MAX_SIDE = 3200;
const QUALITY = 0.9;

export async function pickFromLibrary(most: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: most,
    // These turn a phone's HEIC into JPEG: the first on iOS, the second on Android.
    preferredAssetRepresentationMode: Representation.Compatible,
    quality: QUALITY,
  });
  return assets ?? [];
}

async function shrink({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const side = Math.min(Math.max(width, height), MAX_SIDE);
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context
      .resize(width > height ? { width: side } : { height: side })
      .renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
      .finally(() => image.release());
    return saved.uri;
  } catch {
    throw refusal('notAPhoto');
  } finally {
    // Each holds the whole bitmap: nearly 200 MB for 48 megapixels.
    context.release();
  }
}

/** The address of a picked photo that the server will take, made smaller if need be. */
export async function fitForUpload(asset: ImagePickerAsset): Promise<string> {
  const { size } = await readPickedPhoto(asset.uri);
  const isLarge = size > MAX_PHOTO_BYTES || Math.max(asset.width, asset.height) > MAX_SIDE;
  const uri = isLarge ? await shrink(asset) : asset.uri;
  // By content, since Android names the JPEG that it makes of a WebP ".webp".
  ensurePhoto(new Uint8Array(await (await readPickedPhoto(uri)).arrayBuffer()));
  return uri;
}
