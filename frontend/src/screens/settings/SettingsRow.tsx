import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { useStack } from '@/hooks/useStack';
import { useLastExport } from '@/screens/yourData/useLastExport';

export function SettingsRow(): ReactElement {
  const stack = useStack();
  return (
    <ListRow
      emblem={{ icon: 'settings-outline', tone: 'neutral' }}
      title="Settings"
      subtitle={useLastExport()}
      onPress={() => stack.navigate('Settings')}
    />
  );
}
