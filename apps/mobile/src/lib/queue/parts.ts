import type { User } from '@keystand/shared';
import type { ApiError } from '../api/api-error';
import type { Api } from '../api/client';
import type { UploadFile } from '../api/transport';
import type { ServerBoard } from '../board/server-board';
import type { Journal } from './journal';
import type { Waiters } from './waiters';

export interface QueuePorts {
  api: Api;
  photos: {
    open(id: string): Promise<UploadFile | undefined>;
    /** The server has it now. */
    sent(id: string): Promise<void>;
    drop(id: string): Promise<void>;
  };
  user(): Pick<User, 'id' | 'name' | 'role'> | undefined;
  isOnline(): boolean;
  /** The phone's clock, corrected. */
  now(): string;
  newId(): string;
  /** A step that had been shown as done was refused. */
  onRefused(error: ApiError): void;
}

export interface QueueParts extends QueuePorts {
  journal: Journal;
  waiters: Waiters;
  board: ServerBoard;
}
