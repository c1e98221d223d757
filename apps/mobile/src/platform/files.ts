import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Hands a file to the share sheet, from which it can be saved or sent. */
export async function saveFile({ name, mimeType, bytes }: FileContent) {
  const file = new File(Paths.cache, name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/** Null when the user backs out. Any type is offered, as devices disagree on what a CSV is. */
export async function pickDocument(): Promise<FileContent | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  return {
    name: asset.name,
    mimeType: asset.mimeType ?? '',
    bytes: await new File(asset.uri).bytes(),
  };
}
