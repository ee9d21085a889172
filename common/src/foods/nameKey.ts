/** Names with the same key differ only in case, spacing or how they were keyed in. */
export function nameKey(name: string): string {
  return name.normalize().trim().toLowerCase().replace(/\s+/g, ' ').replace(/’/g, "'");
}
