import { type ReactElement, useEffect, useState } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '@tumwell/frontend/App';

import { browserPorts } from './browserPorts';
import { disableSvgShrinking, followOtherWindows, prepareFromAddress } from './browserSetup';
import { exposeSqlConsole } from './sqlConsole';
import { Workbench } from '../panel/Workbench';

const WORKBENCH_MIN_WIDTH = 760;
const ONE_TAB_LOCK = 'tumwell';
/** Long enough for a page that is being reloaded to let go of the lock. */
const OTHER_TAB_NOTE_MS = 1500;

const ports = browserPorts();
const showsWorkbench = window.top === window && window.innerWidth >= WORKBENCH_MIN_WIDTH;
followOtherWindows();
disableSvgShrinking();
exposeSqlConsole();
// On by default only on phones. Without it, an inactive tab stays visible to keyboard focus.
enableScreens();

/** Only one tab can have SQLite's file open, so any other waits its turn. */
function AppInOneTab(): ReactElement | null {
  const [state, setState] = useState<'starting' | 'waiting' | 'ready'>('starting');

  useEffect(() => {
    const timer = setTimeout(() => setState('waiting'), OTHER_TAB_NOTE_MS);
    void navigator.locks.request(ONE_TAB_LOCK, async () => {
      clearTimeout(timer);
      await prepareFromAddress(ports);
      setState('ready');
      // The lock is held until this promise settles, which is never.
      await new Promise(() => undefined);
    });
  }, []);

  if (state === 'ready') return <App ports={ports} />;
  if (state === 'starting') return null;
  return (
    <p style={{ margin: 'auto', padding: 32, font: '16px system-ui', textAlign: 'center' }}>
      Tumwell is open in another tab. Close that one, and it will open here.
    </p>
  );
}

/** The development entry for a browser. */
export function DevEntry(): ReactElement {
  return showsWorkbench ? <Workbench /> : <AppInOneTab />;
}
