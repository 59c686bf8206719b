interface Messages {
  [key: string]: string | Messages;
}

/** One area's words. English sets the keys, and the compiler holds Spanish to the same ones. */
export const defineMessages = <T extends Messages>(messages: { en: T; es: NoInfer<T> }) => messages;
