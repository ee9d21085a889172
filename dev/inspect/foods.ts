// UNBUILT
export async function* inspectFoods(_args: string[]): AsyncIterable<unknown> {}
