import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useTask } from '@/hooks/useTask';

interface QuestionSender {
  hasSaveError: boolean;
  /** True while a submitted question is held back until the user consents. */
  isAwaitingConsent: boolean;
  submitQuestion(text: string): void;
  handleConsentAnswer(hasAgreed: boolean): void;
}

export function useQuestionSender(): QuestionSender {
  const { chat } = useRuntime().assistant;
  const hasConsent = useSettings().sharingAgreed.includes('chat');
  const saveTask = useTask();
  const [deferredQuestion, setDeferredQuestion] = useState<string>();

  function sendQuestion(text: string): void {
    saveTask.start(() => chat.getState().sendQuestion(text));
  }

  return {
    hasSaveError: Boolean(saveTask.error),
    isAwaitingConsent: deferredQuestion !== undefined,
    submitQuestion(text) {
      // On a small phone, the keyboard would cover the reply or the consent sheet.
      Keyboard.dismiss();
      if (hasConsent) sendQuestion(text);
      else setDeferredQuestion(text);
    },
    handleConsentAnswer(hasAgreed) {
      if (hasAgreed && deferredQuestion) sendQuestion(deferredQuestion);
      setDeferredQuestion(undefined);
    },
  };
}
