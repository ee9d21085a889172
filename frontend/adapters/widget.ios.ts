import { createWidget } from 'expo-widgets';

import { WIDGET_LINKS, WIDGET_NAME } from '@/config/widget';
import type { Widget } from '@/services/ports/widget';
import { lightPalette } from '@/theme/colors';

import { IosWidget } from '../widget/IosWidget';

const widget = createWidget(WIDGET_NAME, IosWidget);

export const phoneWidget: Widget = {
  async show(snapshot) {
    widget.updateTimeline(
      snapshot.map((face) => ({
        date: new Date(face.fromMs),
        props: { face, links: WIDGET_LINKS, colors: lightPalette },
      }))
    );
  },
};
