import type { Ports } from '@/services/ports';

import { defineSwitch } from '../switches';

type StoragePorts = Pick<Ports, 'connectSql' | 'storage'>;

const fault = defineSwitch('storage', 'Storage', ['working', 'full', 'unreadable']);

async function unless<Result>(position: string, work: () => Promise<Result>): Promise<Result> {
  if (fault.get() === position) throw new Error(`The disk is ${position}`);
  return work();
}

/** The real storage, with a switch that fails it as a full or unreadable disk would. */
export function withStorageFaults({ connectSql, storage }: StoragePorts): StoragePorts {
  return {
    async connectSql() {
      const sql = await connectSql();
      return {
        ...sql,
        all: (statement, params) => unless('unreadable', () => sql.all(statement, params)),
        // A full disk shows itself at the commit, after the statements have run.
        transaction: (work) =>
          sql.transaction(() => work().then(() => unless('full', async () => undefined))),
      };
    },
    storage: {
      getItem: (key) => unless('unreadable', () => storage.getItem(key)),
      setItem: (key, value) => unless('full', () => storage.setItem(key, value)),
      removeItem: (key) => storage.removeItem(key),
    },
  };
}
