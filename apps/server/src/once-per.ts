/** Makes a thing on first use and keeps it as long as its owner: one process can hold several servers. */
export function oncePer<Owner extends object, Thing>(make: (owner: Owner) => Thing) {
  const made = new WeakMap<Owner, Thing>();
  return (owner: Owner): Thing => {
    if (!made.has(owner)) made.set(owner, make(owner));
    return made.get(owner) as Thing;
  };
}
