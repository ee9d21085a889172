import { memo, type ReactElement } from 'react';

import { Chip } from '@/components/base/Chip';
import { GLASS } from '@/config/volumes';
import { useDiaryActions } from '@/hooks/useDiaryActions';
import { useSettings } from '@/hooks/useSettings';
import { toMl } from '@/rules/amounts';
import { formatVolume } from '@/utils/format';

export const WaterChip = memo(function WaterChip(): ReactElement {
  const { volumeUnit } = useSettings();
  const { logNow } = useDiaryActions();
  const ml = toMl(GLASS[volumeUnit], volumeUnit);
  const volumeLabel = formatVolume(ml, volumeUnit);
  return (
    <Chip
      icon="add"
      label={volumeLabel}
      aria-label={`Add ${volumeLabel} of water`}
      onPress={() => logNow({ kind: 'water', ml })}
    />
  );
});
