import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BlankSlate } from '@/components/base/BlankSlate';
import { SCREEN_EDGE, themedStyles } from '@/theme';

interface FailurePageProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function FailurePage(props: FailurePageProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <BlankSlate emblem={{ icon: 'alert-circle-outline', tone: 'red' }} {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_EDGE },
}));
