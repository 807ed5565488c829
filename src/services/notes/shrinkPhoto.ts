import { toByteArray } from 'base64-js';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { MAX_PHOTO_BYTES } from '@/lib/records';
import { discardTemporary } from '../files/temporary';

const LONGEST_SIDE = 1600;

/** A decoded photo takes 50 to 200 MB. Its context holds it too, where the garbage collector cannot see its size. */
async function withRendered<T>(context: ImageManipulatorContext, job: (image: ImageRef) => Promise<T>) {
  const image = await context.renderAsync().finally(() => context.release());
  return job(image).finally(() => image.release());
}

async function encode(original: ImageRef, longestSide: number) {
  const scale = Math.min(1, longestSide / Math.max(original.width, original.height));
  const size = { width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) };
  const { uri, width, height, base64 } = await withRendered(
    ImageManipulator.manipulate(original).resize(size),
    (resized) => resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64: true }),
  );
  discardTemporary(uri);
  return { width, height, jpeg: toByteArray(base64!) };
}

async function encodeToFit(original: ImageRef) {
  let photo = await encode(original, LONGEST_SIDE);
  while (photo.jpeg.length > MAX_PHOTO_BYTES)
    photo = await encode(original, 0.75 * Math.max(photo.width, photo.height));
  return photo;
}

/**
 * Makes a JPEG small enough to sync. Only pixels are encoded, so the place and time
 * that the camera recorded stay behind with the picker's copy, which is then deleted.
 */
export async function shrinkPhoto(pickedUri: string) {
  const photo = await withRendered(ImageManipulator.manipulate(pickedUri), encodeToFit);
  discardTemporary(pickedUri);
  return photo;
}
