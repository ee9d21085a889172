import { type ComponentType, type ReactElement, useState } from 'react';

import { ListRow, type ListRowProps } from '@/components/base/ListRow';

export interface Closable {
  onClose(): void;
}

interface SheetRowProps extends Pick<ListRowProps, 'emblem' | 'title' | 'subtitle'> {
  sheet: ComponentType<Closable>;
}

/** A row that opens a sheet. */
export function SheetRow({ sheet: OpenedSheet, ...row }: SheetRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      {isOpen && <OpenedSheet onClose={() => setOpen(false)} />}
    </>
  );
}
