import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TitleBand, type TitleBandProps } from '@/components/navigation/TitleBand';
import { SCREEN_EDGE, space, themedStyles } from '@/theme';

import { Column } from './Flex';

interface PageProps extends TitleBandProps, Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  /** The main action, kept above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the children fill the page themselves, as a list or a camera does. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen that opens over the tabs. */
export function Page({
  children,
  footer,
  scrolls = true,
  scrollRef,
  refreshControl,
  ...band
}: PageProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <TitleBand {...band} />
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <Column grow>{children}</Column>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { gap: space.lg, padding: SCREEN_EDGE, paddingBottom: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: SCREEN_EDGE,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
