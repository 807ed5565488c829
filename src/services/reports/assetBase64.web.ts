import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';

/** The screens have loaded the same file, so the browser's cache serves it offline. */
export async function assetBase64(module: number): Promise<string> {
  const response = await fetch(Asset.fromModule(module).uri, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`A bundled file answered ${response.status}.`);
  return fromByteArray(new Uint8Array(await response.arrayBuffer()));
}
