import type { UploadFile } from '../api/transport';

/** Named files that are too large for AsyncStorage. */
export interface Folder {
  readText(name: string): Promise<string | undefined>;
  write(name: string, content: string | ArrayBuffer): Promise<void>;
  copyFrom(uri: string, name: string): Promise<void>;
  /** An address that an image can show, good until it is released. */
  link(name: string): Promise<{ uri: string; release(): void } | undefined>;
  /** A photo as a part of a multipart request. */
  upload(name: string): Promise<UploadFile | undefined>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
  /** Removes all but this many of the newest files. */
  keepNewest(count: number): Promise<void>;
}

/** The system may empty a `disposable` folder when it runs short of space. */
export type OpenFolder = (name: string, kind: 'durable' | 'disposable') => Folder;

/** A value that outlasts a restart, until the user signs out. */
export interface Cache<T> {
  read(): Promise<T | undefined>;
  write(value: T): Promise<void>;
  remove(): Promise<void>;
}

/** A small value in the system's secure storage. */
export interface Secret<T> {
  read(): Promise<T | null>;
  write(value: T | null): Promise<void>;
}
