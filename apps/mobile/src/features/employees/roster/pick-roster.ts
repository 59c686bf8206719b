import { getDocumentAsync } from 'expo-document-picker';
import { newId, type UploadFile } from '@/lib/api';

export interface RosterFile {
  id: string;
  name: string;
  size: number;
  upload: UploadFile;
}

/** Any type may be picked: phones label CSV files in many ways, and the server goes by the content. */
export async function pickRoster(): Promise<RosterFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return undefined;
  const { name, uri, file, size = 0, mimeType = 'application/octet-stream' } = asset;
  return { id: newId(), name, size, upload: file ?? { uri, name: 'roster', type: mimeType } };
}
