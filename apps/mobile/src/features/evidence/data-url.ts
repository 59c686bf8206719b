import { File } from 'expo-file-system';

/** The print view cannot read the app's files, so a photo travels inside the document. */
export const jpegDataUrl = async (uri: string) => `data:image/jpeg;base64,${await new File(uri).base64()}`;
