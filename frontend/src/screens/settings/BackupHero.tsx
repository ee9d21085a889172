import { type ReactElement, useState } from 'react';

import { HeroCard } from '@/components/base/HeroCard';
import { Text } from '@/components/base/Text';
import { useDayCounts } from '@/hooks/useDiary';
import { ExportSheet } from '@/screens/yourData/ExportSheet';
import { useLastExport } from '@/screens/yourData/useLastExport';
import { countOf } from '@/utils/format';

export function BackupHero(): ReactElement {
  const [isExporting, setExporting] = useState(false);
  const loggedDayCount = useDayCounts().data?.logged;
  const lastExport = useLastExport();
  return (
    <>
      <HeroCard
        icon="book-outline"
        title={loggedDayCount ? `${countOf(loggedDayCount, 'day')} logged` : 'Your diary'}
        subtitle={lastExport}
        onPress={() => setExporting(true)}
      >
        <Text variant="note" color="onFill">
          Your diary lives on this phone alone, so an export is your only backup.
        </Text>
      </HeroCard>
      {isExporting && <ExportSheet onClose={() => setExporting(false)} />}
    </>
  );
}
