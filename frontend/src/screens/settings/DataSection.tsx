import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { EraseSheet } from '@/screens/yourData/EraseSheet';
import { ExportSheet } from '@/screens/yourData/ExportSheet';
import { RestoreSheet } from '@/screens/yourData/RestoreSheet';

import { SheetRow } from './SheetRow';

export function DataSection(): ReactElement {
  return (
    <Section title="Your data">
      <SheetRow
        emblem={{ icon: 'share-outline', tone: 'blue' }}
        title="Export"
        subtitle="Everything, as JSON or CSV"
        sheet={ExportSheet}
      />
      <SheetRow
        emblem={{ icon: 'download-outline', tone: 'violet' }}
        title="Restore"
        subtitle="Bring in a JSON backup"
        sheet={RestoreSheet}
      />
      <SheetRow
        emblem={{ icon: 'trash-outline', tone: 'red' }}
        title="Delete all data"
        subtitle="Remove your diary from this phone"
        sheet={EraseSheet}
      />
    </Section>
  );
}
