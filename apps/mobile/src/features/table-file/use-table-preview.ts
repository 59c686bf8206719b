import { i18n, type TableLimits, tableUpload } from '@keystand/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ApiError, type UploadFile } from '@/lib/api';

export interface TableFile {
  id: string;
  name: string;
  size: number;
  upload: UploadFile;
}

/** Longer than the server lets a workbook take. */
const READ_TIMEOUT_MS = 45_000;

/** Sends a file to be read, and again whenever the manager picks other columns. */
export const useTablePreview = <Preview>(
  file: TableFile,
  limits: TableLimits,
  chosen: object,
  send: (options: { file: UploadFile; signal: AbortSignal; timeoutMs: number }) => Promise<Preview>,
) =>
  useQuery({
    queryKey: ['table-file', file.id, chosen],
    queryFn: ({ signal }) => {
      if (file.size >= tableUpload(limits).maxBytes) {
        throw new ApiError('invalid', undefined, i18n.t('tableFile.tooLarge', { ...limits }));
      }
      return send({ file: file.upload, signal, timeoutMs: READ_TIMEOUT_MS });
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
