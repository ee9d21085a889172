import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';
import { inSentence, listOf } from '@/utils/format';

import { CONSENT_TEXTS } from './consentTexts';

export function SharingRow(): ReactElement {
  const stack = useStack();
  const names = useSettings().sharingAgreed.map((purpose) =>
    inSentence(CONSENT_TEXTS[purpose].name)
  );
  return (
    <ListRow
      emblem={{ icon: 'cloud-upload-outline', tone: 'blue' }}
      title="What leaves your phone"
      subtitle={names.length > 0 ? `Agreed for ${listOf(names)}` : 'Nothing from your diary'}
      onPress={() => stack.navigate('Sharing')}
    />
  );
}
