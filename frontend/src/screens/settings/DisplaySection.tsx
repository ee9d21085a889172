import type { ReactElement } from 'react';

import { Field } from '@/components/base/Field';
import { Segments } from '@/components/base/Segments';
import { Column } from '@/components/layout/Flex';
import { Section } from '@/components/layout/Section';
import { VOLUME_UNIT_LABELS } from '@/config/labels';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';
import { APPEARANCES, VOLUME_UNITS } from '@/types/settings';
import { capitalise } from '@/utils/format';

const APPEARANCE_OPTIONS = APPEARANCES.map((value) => ({ value, label: capitalise(value) }));
const UNIT_OPTIONS = VOLUME_UNITS.map((value) => ({ value, label: VOLUME_UNIT_LABELS[value] }));

export function DisplaySection(): ReactElement {
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <Section title="Display">
      <Column>
        <Field label="Appearance">
          <Segments
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={settings.appearance}
            onChange={(appearance) => void change({ appearance })}
          />
        </Field>
        <Field label="Measure water in">
          <Segments
            label="Measure water in"
            options={UNIT_OPTIONS}
            value={settings.volumeUnit}
            onChange={(volumeUnit) => void change({ volumeUnit })}
          />
        </Field>
      </Column>
    </Section>
  );
}
