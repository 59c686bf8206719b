/** A browser keeps no copy of what it downloads or uploads. */
export function wipeExchangedFiles() {}
