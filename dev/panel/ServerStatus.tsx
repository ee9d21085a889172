import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/base/Field';
import { Text } from '@/components/base/Text';

import { devServerUrl } from '../server/address';
import { type DevServerStatus, STATUS_PATH } from '../server/contract';

async function fetchStatus(): Promise<DevServerStatus | null> {
  const url = devServerUrl();
  return url ? (await fetch(url + STATUS_PATH)).json() : null;
}

export function ServerStatus(): ReactElement | null {
  const [status, setStatus] = useState<DevServerStatus | null>();
  useEffect(() => {
    fetchStatus().then(setStatus, () => setStatus(null));
  }, []);

  if (status === undefined) return null;
  if (status === null) {
    return (
      <Text variant="note" color="danger">
        The server is out of reach. Start it with npm run dev, and set HOST=0.0.0.0 for a phone.
      </Text>
    );
  }
  return (
    <>
      <Field label="The server is using">
        <Text variant="note" color="secondary">
          {`Model: ${status.model}\nCatalogue: ${status.catalogue}`}
        </Text>
      </Field>
      {status.samples.length > 0 && (
        <Field label="Sample barcodes">
          {status.samples.map(({ code, name }) => (
            <View key={code}>
              <Text variant="control" selectable>
                {code}
              </Text>
              <Text variant="caption" color="secondary">
                {name}
              </Text>
            </View>
          ))}
        </Field>
      )}
    </>
  );
}
