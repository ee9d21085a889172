import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Icon } from '@/components/icons/Icon';
import { Column, Row } from '@/components/layout/Flex';
import { useDayCounts } from '@/hooks/useDiary';
import { ExportSheet } from '@/screens/yourData/ExportSheet';
import { useLastExport } from '@/screens/yourData/useLastExport';
import { radius, space, themedStyles, useTheme } from '@/theme';
import { countOf } from '@/utils/format';

export function BackupHero(): ReactElement {
  const styles = useStyles();
  const { onFill } = useTheme().colors;
  const [isExporting, setExporting] = useState(false);
  const loggedDays = useDayCounts().data?.logged;
  return (
    <>
      <Card variant="hero" onPress={() => setExporting(true)}>
        <Row gap="md">
          <View style={styles.badge}>
            <Icon name="book-outline" size={24} color={onFill} />
          </View>
          <Column gap="xxs" grow>
            <Text variant="section" color="onFill">
              {loggedDays ? `${countOf(loggedDays, 'day')} logged` : 'Your diary'}
            </Text>
            <Text variant="control" color="onFill">
              {useLastExport()}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={20} color={onFill} />
        </Row>
        <Text variant="note" color="onFill">
          Your diary lives on this phone alone, so an export is your only backup.
        </Text>
      </Card>
      {isExporting && <ExportSheet onClose={() => setExporting(false)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: { padding: space.md, borderRadius: radius.pill, backgroundColor: colors.onFillTrack },
}));
