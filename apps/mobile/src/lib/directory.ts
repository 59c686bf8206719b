import { type Directory, emptyDirectory } from '@keystand/shared';
import { storedQuery } from './storage';

export const directoryOf = (orgId: string) => storedQuery<Directory>(`directory-${orgId}`, emptyDirectory);
