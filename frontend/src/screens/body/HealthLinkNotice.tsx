import { memo, type ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { METRIC_EMBLEMS } from '@/components/health/emblems';
import { useHealthAnalysis, useIsFirstSync } from '@/hooks/useHealth';
import { useStack } from '@/hooks/useStack';
import { type ActiveLink, findActiveLink } from '@/rules/health/figures';
import type { HealthAnalysis } from '@/types/health';
import { formatFigure, getMeasureName } from '@/utils/describeHealth';
import { describeCondition } from '@/utils/describeHealthLink';

function getTitle({ link, figure }: ActiveLink): string {
  const value = formatFigure(figure);
  if (link.metric !== 'sleep') {
    return `${getMeasureName(link)} ${link.lagDays === 0 ? 'today' : 'yesterday'}: ${value}`;
  }
  const night = link.worseWhen === 'lower' ? 'A shorter night' : 'A longer night';
  return link.lagDays === 0 ? `${night}: ${value}` : `${night} before yesterday: ${value}`;
}

const ActiveLinkNotice = memo(function ActiveLinkNotice({
  analysis,
}: {
  analysis: HealthAnalysis;
}): ReactElement | null {
  const stack = useStack();
  const activeLink = findActiveLink(analysis.links, analysis.healthDays, analysis.today);
  if (!activeLink) return null;

  const { metric } = activeLink.link;
  return (
    <Notice
      {...METRIC_EMBLEMS[metric]}
      title={getTitle(activeLink)}
      message={`Your symptoms have tended to be stronger ${describeCondition(activeLink.link)}. Go gently today.`}
      actions={[
        { label: 'See the link', onPress: () => stack.navigate('HealthMeasure', { metric }) },
      ]}
    />
  );
});

export function HealthLinkNotice(): ReactElement | null {
  const analysis = useHealthAnalysis().data;
  const isFirstSync = useIsFirstSync();
  if (!analysis || isFirstSync) return null;
  return <ActiveLinkNotice analysis={analysis} />;
}
