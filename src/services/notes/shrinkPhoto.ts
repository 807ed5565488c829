import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { MAX_PHOTO_BYTES } from '@/lib/records';
import { discardTemporary } from '../files/temporary';

const LONGEST_SIDE = 1600;

async function encode(original: ImageRef, longestSide: number) {
  const scale = Math.min(1, longestSide / Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(original)
    .resize({ width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) })
    .renderAsync();
  const { uri, width, height, base64 } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.75,
    base64: true,
  });
  discardTemporary(uri);
  return { width, height, jpeg: toByteArray(base64!) };
}

/**
 * Makes a JPEG small enough to sync. Only pixels are encoded, so the place and time
 * that the camera recorded stay behind with the picker's copy, which is then deleted.
 */
export async function shrinkPhoto(pickedUri: string) {
  const original = await ImageManipulator.manipulate(pickedUri).renderAsync();
  let photo = await encode(original, LONGEST_SIDE);
  while (photo.jpeg.length > MAX_PHOTO_BYTES)
    photo = await encode(original, 0.75 * Math.max(photo.width, photo.height));
  original.release();
  discardTemporary(pickedUri);
  return photo;
}
