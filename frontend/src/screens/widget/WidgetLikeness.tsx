import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { WIDGET_LINKS } from '@/config/widget';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import type { WidgetFace } from '@/types/widget';
import { widgetRing } from '@/utils/widgetRing';

interface WidgetLikenessProps {
  face: WidgetFace;
}

export function WidgetLikeness({ face }: WidgetLikenessProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      variant="hero"
      accessible
      role="img"
      aria-label={`Widget preview: score ${face.score}, ${face.streak}, ${face.water}`}
      style={styles.widget}
    >
      <Row gap="lg">
        <SvgXml xml={widgetRing(face)} width={68} height={68} />
        <Column grow gap="xxs">
          <Text variant="strong" color="onFill">
            {face.heading}
          </Text>
          <Text variant="note" color="onFill">
            {`${face.streak}\n${face.water}`}
          </Text>
        </Column>
      </Row>
      <Row gap="xs">
        {WIDGET_LINKS.map(({ label }) => (
          <View key={label} style={styles.link}>
            <Text variant="tag" color="onFill" maxFontSizeMultiplier={1} centered>
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  widget: { padding: space.lg },
  link: {
    flexGrow: 1,
    justifyContent: 'center',
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    backgroundColor: colors.onFillWell,
  },
}));
