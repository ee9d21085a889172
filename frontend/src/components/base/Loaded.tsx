import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

import { BlankSlate } from './BlankSlate';
import { Button } from './Button';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

const PLACEHOLDER_HEIGHTS = [160, 68, 68];

/** Shows what a query read. A failed read is an error with Retry, and never looks empty. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const styles = useStyles();
  if (query.isSuccess) return children(query.data);
  if (query.isError) {
    return (
      <BlankSlate
        emblem={{ icon: 'alert-circle-outline', tone: 'red' }}
        title="That could not be read"
        message="Nothing has been lost. Your diary is still on this phone."
      >
        <Button label="Retry" busy={query.isFetching} onPress={() => void query.refetch()} />
      </BlankSlate>
    );
  }
  return (
    <View role="progressbar" aria-label="Loading" style={styles.placeholders}>
      {PLACEHOLDER_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.placeholder, { height }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  placeholders: { gap: space.md },
  placeholder: { borderRadius: radius.card, backgroundColor: colors.surface },
}));
