import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/base/Notice';
import { SwitchRow } from '@/components/base/SwitchRow';
import { Text } from '@/components/base/Text';
import { Column } from '@/components/layout/Flex';
import { Page } from '@/components/layout/Page';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';
import { JOB_LABELS } from '@/screens/jobs/jobLabels';
import { SHARING_PURPOSES, type SharingPurpose } from '@/types/settings';

import { ConsentSheet } from './ConsentSheet';
import { CONSENT_TEXTS } from './consentTexts';

export function SharingScreen(): ReactElement {
  const { sharingAgreed } = useSettings();
  const change = useChangeSettings();
  const [requestedPurpose, setRequestedPurpose] = useState<SharingPurpose>();
  const revokeConsent = (purpose: SharingPurpose): void =>
    void change({ sharingAgreed: sharingAgreed.filter((agreed) => agreed !== purpose) });

  return (
    <Page title="What leaves your phone">
      <Text color="secondary">
        Your diary lives on this phone. Three features need an AI model on Tumwell’s server, which
        keeps no copy of what it reads. Turn one off, and it sends nothing more.
      </Text>
      <Column gap="sm">
        {SHARING_PURPOSES.map((purpose) => (
          <SwitchRow
            key={purpose}
            emblem={JOB_LABELS[purpose].emblem}
            title={CONSENT_TEXTS[purpose].name}
            subtitle={CONSENT_TEXTS[purpose].subtitle}
            value={sharingAgreed.includes(purpose)}
            onChange={(isOn) => (isOn ? setRequestedPurpose(purpose) : revokeConsent(purpose))}
          />
        ))}
      </Column>
      <Notice
        icon="barcode-outline"
        tone="neutral"
        message="Looking up a barcode sends its digits, and nothing from your diary."
      />
      {requestedPurpose && (
        <ConsentSheet purpose={requestedPurpose} onAnswer={() => setRequestedPurpose(undefined)} />
      )}
    </Page>
  );
}
