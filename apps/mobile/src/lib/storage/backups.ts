/** Only iOS has to be told at run time. Android's rules are in `app.config.ts`, and a browser makes no backup. */
export async function keepOutOfBackups(): Promise<void> {}
