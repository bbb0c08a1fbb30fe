/** The five steps of a rating drawn as faces, lowest first. */
export const FACES = [
  { name: "awful", icon: "emoticon-cry-outline" },
  { name: "bad", icon: "emoticon-sad-outline" },
  { name: "okay", icon: "emoticon-neutral-outline" },
  { name: "good", icon: "emoticon-happy-outline" },
  { name: "great", icon: "emoticon-excited-outline" },
] as const;
