import { getDocumentAsync } from 'expo-document-picker';
import { newId } from '@/lib/api';
import type { TableFile } from './use-table-preview';

export async function pickFile(): Promise<TableFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { id: newId(), name: file.name, size: file.size, upload: file };
}
