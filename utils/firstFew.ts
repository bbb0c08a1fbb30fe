const NAMED = 3;

/** `Left, Right, Amount +2` */
export function firstFew(labels: string[]): string {
  const named = labels.slice(0, NAMED).join(", ");
  return labels.length > NAMED ? `${named} +${labels.length - NAMED}` : named;
}
