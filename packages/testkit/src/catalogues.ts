interface Catalogue {
  [key: string]: string | Catalogue;
}

/** Every message's key with its placeholders. It must be the same in every language. */
export const outlineOf = (catalogue: Catalogue, prefix = ''): string[] =>
  Object.entries(catalogue)
    .flatMap(([key, entry]) =>
      typeof entry === 'string'
        ? `${prefix}${key} ${entry ? (entry.match(/{{\w+}}/g)?.sort() ?? '') : 'is empty'}`
        : outlineOf(entry, `${prefix}${key}.`),
    )
    .sort();
