import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { newId } from '@/lib/api';
import { exchangedFile } from '@/lib/storage/exchanged';
import type { TableFile } from './use-table-preview';

/** The picker takes a moment to open, and refuses a second tap meanwhile. */
function unlessAlreadyOpen(error: { code?: string }) {
  if (error.code !== 'ERR_PICKING_IN_PROGRESS') throw error;
}

/** Any type may be picked: phones label CSV files in many ways, and the server goes by the content. */
export async function pickFile(): Promise<TableFile | undefined> {
  const asset = (await getDocumentAsync().catch(unlessAlreadyOpen))?.assets?.[0];
  if (!asset) return undefined;
  const id = newId();
  const file = exchangedFile(id);
  await new File(asset.uri).move(file);
  // Android may know neither the size nor the type, and uploads nothing that has no type.
  const upload = { uri: file.uri, name: 'table', type: 'application/octet-stream' };
  return { id, name: asset.name, size: file.size, upload };
}
