import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';

import { RestoreSheet } from './RestoreSheet';

export function RestoreLink(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Restore from a backup" variant="text" onPress={() => setOpen(true)} />
      {isOpen && <RestoreSheet onClose={() => setOpen(false)} />}
    </>
  );
}
