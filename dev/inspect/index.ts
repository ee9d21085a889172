/** Answers with one result for each input, in order. */
export type Inspector = (args: string[]) => AsyncIterable<unknown>;

const INSPECTORS: Record<string, () => Promise<Inspector>> = {
  diary: async () => (await import('./diary')).inspectDiaries,
  foods: async () => (await import('./foods')).inspectFoods,
  products: async () => (await import('./products')).inspectProducts,
};

const USAGE = `Usage: npm run --silent inspect -- diary [--now TIME] FILE...
       npm run --silent inspect -- foods FILE
       npm run --silent inspect -- products FILE`;

async function main([subject = '', ...args]: string[]): Promise<void> {
  const inspect = await INSPECTORS[subject]?.();
  if (!inspect || args.length === 0) throw new Error(USAGE);
  for await (const result of inspect(args)) console.log(JSON.stringify(result));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
