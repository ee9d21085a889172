import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/base/Text';
import { SCREEN_EDGE, space, themedStyles } from '@/theme';

import { Column } from './Flex';

interface TabPageProps extends Pick<ScrollViewProps, 'refreshControl'> {
  title?: string;
  subtitle?: string;
  /** False when the children hold their own list. */
  scrolls?: boolean;
  children: ReactNode;
}

/** Room for the last row to scroll clear of the tab bar's raised button. */
export const TAB_PAGE_END = 40;

export function TabPage({
  title,
  subtitle,
  scrolls = true,
  refreshControl,
  children,
}: TabPageProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const content = (
    <>
      {!!title && (
        <Column gap="xxs">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </Column>
      )}
      {children}
    </>
  );
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      {scrolls ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixed]}>{content}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { gap: space.md, padding: SCREEN_EDGE, paddingBottom: TAB_PAGE_END },
  fixed: { flex: 1, paddingBottom: 0 },
}));
