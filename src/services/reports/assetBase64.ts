import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build the "download" is a copy out of the app's own bundle, so this works offline. */
export async function assetBase64(module: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).base64();
}
