/** An installed app already holds its own code. */
export function keepOfflineCopy() {}
