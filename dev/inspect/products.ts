// UNBUILT
export async function* inspectProducts(_args: string[]): AsyncIterable<unknown> {}
