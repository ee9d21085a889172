// UNBUILT
export function ServerStatus(): null {
  return null;
}
