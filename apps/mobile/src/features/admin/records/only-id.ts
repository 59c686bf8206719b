/** Where there is just one to choose from, a form starts with it chosen. */
export const onlyId = ([first, second]: { id: string }[]) => (second ? undefined : first?.id);
