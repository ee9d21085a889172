import { useCallback, useEffect, useState } from 'react';

import type { Ports } from '@/services/ports';
import { openRuntime, type Runtime } from '@/store/runtime';

type Startup =
  | { state: 'opening' }
  | { state: 'ready'; runtime: Runtime }
  | { state: 'failed'; error: unknown; retry(): void };

export function useStartup(ports: Ports): Startup {
  const [startup, setStartup] = useState<Startup>({ state: 'opening' });

  const open = useCallback((): void => {
    setStartup({ state: 'opening' });
    openRuntime(ports).then(
      (runtime) => setStartup({ state: 'ready', runtime }),
      (error: unknown) => setStartup({ state: 'failed', error, retry: open })
    );
  }, [ports]);

  useEffect(open, [open]);
  return startup;
}
