import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { useStack } from '@/hooks/useStack';

export function WidgetRow(): ReactElement {
  const stack = useStack();
  return (
    <ListRow
      emblem={{ icon: 'apps-outline', tone: 'teal' }}
      title="Home screen widget"
      subtitle="See it, and how to add it"
      onPress={() => stack.navigate('Widget')}
    />
  );
}
