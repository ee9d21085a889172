import { Gauge, HStack, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Palette } from '@/theme/colors';
import type { WidgetFace } from '@/types/widget';

interface IosWidgetProps {
  face: WidgetFace;
  links: { label: string; url: string }[];
  colors: Palette;
}

/**
 * This function's text runs in the widget's own process, where nothing of the app is in scope, so
 * even its colours come as props. iOS draws its placeholder with no props at all.
 */
export function IosWidget(
  props: Partial<IosWidgetProps>,
  environment: WidgetEnvironment
): ReactElement {
  'widget';
  const { face, links, colors } = props;
  if (!face || !links || !colors) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Tumwell</Text>;
  }
  const fillSpace = 10_000;
  // iOS 16 has no container background, and a tinted home screen must get no other.
  const ground = environment.widgetRenderingMode === 'fullColor' ? colors.fill : 'clear';

  return (
    <VStack
      modifiers={[
        padding({ all: 16 }),
        frame({ maxWidth: fillSpace, maxHeight: fillSpace }),
        foregroundStyle(colors.onFill),
        background(ground),
        containerBackground(colors.fill, 'widget'),
      ]}
    >
      <HStack spacing={16}>
        <ZStack>
          <Gauge
            value={face.scoreShare}
            modifiers={[gaugeStyle('circularCapacity'), tint(colors.onFill)]}
          />
          <Text modifiers={[font({ size: 21, weight: 'bold' })]}>{face.score}</Text>
        </ZStack>
        <VStack alignment="leading" spacing={2}>
          <Text modifiers={[font({ size: 16, weight: 'semibold' })]}>{face.heading}</Text>
          <Text modifiers={[font({ size: 14 })]}>{face.streak}</Text>
          <Text modifiers={[font({ size: 14 })]}>{face.water}</Text>
        </VStack>
        <Spacer />
      </HStack>
      <Spacer />
      <HStack spacing={6}>
        {links.map((link) => (
          <Link key={link.url} destination={link.url}>
            <Text
              modifiers={[
                font({ size: 12, weight: 'semibold' }),
                frame({ maxWidth: fillSpace, minHeight: 44 }),
                background(colors.onFillWell),
                clipShape('capsule'),
              ]}
            >
              {link.label}
            </Text>
          </Link>
        ))}
      </HStack>
    </VStack>
  );
}
