import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import type { EntryKind } from '@/types/entries';

interface NotLoggedProps {
  kind: EntryKind;
  title: string;
}

/** Takes the place of a chart that would be empty, and leads to the form that fills it. */
export function NotLogged({ kind, title }: NotLoggedProps): ReactElement {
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
