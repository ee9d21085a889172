import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import type { EntryKind } from '@/types/entries';

interface EmptyTrendRowProps {
  kind: EntryKind;
  title: string;
}

/** Replaces a chart that has no data, and opens the entry form for `kind`. */
export function EmptyTrendRow({ kind, title }: EmptyTrendRowProps): ReactElement {
  const forms = useOpenEntryForm();
  return (
    <ListRow
      emblem={ENTRY_EMBLEMS[kind]}
      title={title}
      subtitle="Not logged in these days. Add an entry."
      onPress={() => forms.add(kind)}
    />
  );
}
