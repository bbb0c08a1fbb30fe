import { foldText } from "@/utils/text";

/** Groups that are made as their keys first come up, and are listed in that order. */
export function createGroups<Key, Group>(create: (key: Key) => Group) {
  const all = new Map<Key, Group>();
  function of(key: Key): Group {
    let group = all.get(key);
    if (group === undefined) {
      group = create(key);
      all.set(key, group);
    }
    return group;
  }
  return { all, of };
}

/** Groups by a name however it was typed. Folding is slow, so each spelling is folded once. */
export function createNamedGroups<Group>(create: (folded: string) => Group) {
  const { all, of } = createGroups(create);
  return { all, of: createGroups((name: string) => of(foldText(name))).of };
}
