import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { FONTS, radius, shadow, space, themedStyles } from '@/theme';

import { Panel } from './Panel';

/** A wide window's view: the app in a frame of a phone's size, and the panel beside it. */
export function Workbench(): ReactElement {
  useFonts(FONTS);
  const styles = useStyles();
  const [frame, setFrame] = useState({ loads: 0, query: location.search });
  // The frame takes the query over, so that reloading this window keeps the diary.
  useEffect(() => history.replaceState(null, '', location.pathname), []);

  return (
    <View style={styles.bench}>
      <View style={styles.phone}>
        <iframe
          key={frame.loads}
          title="Tumwell"
          src={`/${frame.query || '?framed'}`}
          allow="camera"
          style={{ flex: 1, border: 0 }}
        />
      </View>
      <View style={styles.panel}>
        <Panel
          onScenario={(name) => setFrame({ loads: frame.loads + 1, query: `?scenario=${name}` })}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bench: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.lg,
    backgroundColor: colors.border,
  },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: radius.hero,
    overflow: 'hidden',
    backgroundColor: colors.page,
    boxShadow: `0 0 0 8px ${colors.text}, ${shadow.floating}`,
  },
  panel: { width: 310, maxHeight: '100%', borderRadius: radius.card, backgroundColor: colors.page },
}));
