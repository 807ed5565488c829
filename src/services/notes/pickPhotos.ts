import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

const urisOf = (result: ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | null) =>
  (result && 'assets' in result && result.assets?.map(({ uri }) => uri)) || [];

/** Where the chosen pictures are. The system's library picker needs no permission; the camera does. */
export async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<string[] | 'denied'> {
  if (source === 'library') {
    return urisOf(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit,
      }),
    );
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? urisOf(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })) : 'denied';
}

/** What was being picked when Android killed the app. */
export const recoverPickedPhotos = async () => urisOf(await ImagePicker.getPendingResultAsync());
