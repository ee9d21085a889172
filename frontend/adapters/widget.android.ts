import AsyncStorage from '@react-native-async-storage/async-storage';
import { createElement, type ReactElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { BLANK_FACE, WIDGET_NAME } from '@/config/widget';
import type { Widget } from '@/services/ports/widget';
import type { WidgetFace } from '@/types/widget';

import { AndroidWidget } from '../widget/AndroidWidget';

const SNAPSHOT_KEY = 'tumwell.widget';

async function drawPresentFace(): Promise<ReactElement> {
  const faces = JSON.parse((await AsyncStorage.getItem(SNAPSHOT_KEY)) ?? '[]') as WidgetFace[];
  const face = faces.findLast(({ fromMs }) => fromMs <= Date.now()) ?? BLANK_FACE;
  return createElement(AndroidWidget, { face });
}

// Android calls this every half hour, with the app closed, which is what turns the day.
registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(await drawPresentFace()));

export const phoneWidget: Widget = {
  async show(snapshot) {
    await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: drawPresentFace });
  },
};
