export type { LocalPhoto } from '../queue/entry';
export { dropPhoto, keepPhoto } from './kept-photos';
export { linkPhoto, type PhotoSize } from './photo-cache';
export { usePhoto } from './use-photo';
