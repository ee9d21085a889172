import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { Loaded } from '@/components/base/Loaded';
import { Row } from '@/components/layout/Flex';
import { countOf } from '@/utils/format';

import { MoodTrend } from './MoodTrend';
import { NoTrends } from './NoTrends';
import { PointsLost } from './PointsLost';
import { ScoreTrend } from './ScoreTrend';
import { StoolTrend } from './StoolTrend';
import { SymptomTrend } from './SymptomTrend';
import { useTrends } from './useTrends';
import { WaterTrend } from './WaterTrend';

const DAY_COUNTS = [7, 30, 90] as const;

export function TrendsSection(): ReactElement {
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  const query = useTrends(dayCount);
  return (
    <>
      <Row role="radiogroup" aria-label="Period">
        {DAY_COUNTS.map((option) => (
          <Chip
            key={option}
            label={countOf(option, 'day')}
            checked={option === dayCount}
            onPress={() => setDayCount(option)}
            style={styles.period}
          />
        ))}
      </Row>
      <Loaded query={query}>
        {(trends) =>
          trends.summary.loggedDays === 0 ? (
            <NoTrends dayCount={trends.dayCount} />
          ) : (
            <>
              <ScoreTrend {...trends} />
              <PointsLost {...trends} />
              <SymptomTrend {...trends} />
              <StoolTrend {...trends} />
              <WaterTrend {...trends} />
              <MoodTrend {...trends} />
            </>
          )
        }
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  period: { flex: 1, justifyContent: 'center' },
});
