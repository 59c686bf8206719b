export { ApiError, errorText, hasCode, isUnreachable } from './api-error';
export { api, serverNow, useIsOnline } from './connection';
export { newId } from './new-id';
export { queryClient } from './query-client';
export type { UploadFile } from './transport';
export { useNow } from './use-now';
