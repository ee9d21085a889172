// UNBUILT
export async function* inspectDiaries(_args: string[]): AsyncIterable<unknown> {}
