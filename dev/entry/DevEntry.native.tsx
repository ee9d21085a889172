import { reloadAppAsync } from 'expo';
import { type ReactElement, useEffect, useState } from 'react';
import { Button, DevSettings, Modal } from 'react-native';

import type { Ports } from '@/services/ports';
import { App } from '@tumwell/frontend/App';

import { loadScenario } from '../loadScenario';
import { Panel } from '../panel/Panel';
import { type ScenarioName, SCENARIOS } from '../scenarios';
import { forgetEntitlement } from '../standIns/entitlements';
import { usePositions } from '../switches';
import { phonePorts, secureStorage } from './phonePorts';

async function restartIn(ports: Ports, name: ScenarioName): Promise<void> {
  await forgetEntitlement(secureStorage);
  await loadScenario(ports, SCENARIOS[name]);
  await reloadAppAsync();
}

/** The development entry for a phone. The panel opens from the developer menu. */
export function DevEntry(): ReactElement | null {
  const [ports, setPorts] = useState<Ports>();
  const [showsPanel, setShowsPanel] = useState(false);

  useEffect(() => {
    void Promise.resolve(usePositions.persist.rehydrate()).then(() => setPorts(phonePorts()));
    DevSettings.addMenuItem('Tumwell panel', () => setShowsPanel(true));
  }, []);

  if (!ports) return null;
  const close = (): void => setShowsPanel(false);
  return (
    <>
      <App ports={ports} />
      <Modal visible={showsPanel} presentationStyle="pageSheet" onRequestClose={close}>
        <Panel onScenario={(name) => void restartIn(ports, name)} />
        <Button title="Close" onPress={close} />
      </Modal>
    </>
  );
}
