import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, shadow, space, themedStyles } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, selected && styles.selected]}>
              <Text
                variant={selected ? 'label' : 'control'}
                color={selected ? 'text' : 'secondary'}
                centered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: scheme === 'dark' ? colors.surface : colors.sunken,
  },
  segment: { flex: 1, padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control - 3,
  },
  selected: {
    backgroundColor: scheme === 'dark' ? colors.snack : colors.raised,
    boxShadow: shadow.card,
  },
}));
