import type { ReactElement } from 'react';
import {
  type ColorProp,
  FlexWidget,
  type FlexWidgetStyle,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import { WIDGET_LINKS } from '@/config/widget';
import { lightPalette, type Palette } from '@/theme/colors';
import type { WidgetFace } from '@/types/widget';
import { widgetRing } from '@/utils/widgetRing';

const colors = lightPalette as Record<keyof Palette, ColorProp>;
const color = colors.onFill;

export function AndroidWidget({ face }: { face: WidgetFace }): ReactElement {
  const spoken = [face.heading, `Score ${face.score}`, face.streak, face.water].join('. ');
  return (
    <FlexWidget clickAction="OPEN_APP" accessibilityLabel={spoken} style={styles.widget}>
      <FlexWidget style={styles.figures}>
        <SvgWidget svg={widgetRing(face)} style={{ width: 68, height: 68, marginRight: 16 }} />
        <FlexWidget>
          <TextWidget text={face.heading} style={{ color, fontSize: 16, fontWeight: '600' }} />
          <TextWidget text={face.streak} style={{ color, fontSize: 14 }} />
          <TextWidget text={face.water} style={{ color, fontSize: 14 }} />
        </FlexWidget>
      </FlexWidget>
      <FlexWidget style={styles.links}>
        {WIDGET_LINKS.map(({ label, url }) => (
          <FlexWidget
            key={url}
            clickAction="OPEN_URI"
            clickActionData={{ uri: url }}
            accessibilityLabel={`Log ${label}`}
            style={styles.link}
          >
            <TextWidget text={label} style={{ color, fontSize: 12, fontWeight: '600' }} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    padding: 14,
    borderRadius: 24,
    backgroundGradient: { from: colors.fill, to: colors.fillEnd, orientation: 'TL_BR' },
  },
  figures: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  links: { width: 'match_parent', flexDirection: 'row', flexGap: 6 },
  link: {
    flex: 1,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colors.onFillWell,
  },
} satisfies Record<string, FlexWidgetStyle>;
