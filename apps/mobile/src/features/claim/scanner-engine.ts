/** Phones read QR codes with a decoder that is built into the app. */
export const prepareScanner = async (): Promise<unknown> => undefined;
