import type { Concern } from '@/types/assistant';

import { CARE_ADVICE } from './careAdvice';

/** Extends `CARE_ADVICE` with the concerns that are detected only in chat messages. */
export const CONCERN_ADVICE: Record<Concern, { title: string; advice: string }> = {
  ...CARE_ADVICE,
  emergency: {
    title: 'This may need care now',
    advice:
      'What you describe can be serious. Please speak to a clinician now, and do not wait for an answer here.',
  },
  blackStool: {
    title: 'Please seek care today',
    advice: 'Black or tarry stool can mean bleeding, so a clinician should check it today.',
  },
  warningSign: {
    title: 'Please see a clinician',
    advice:
      'Losing weight without trying, diarrhoea at night or trouble swallowing should be checked by a clinician.',
  },
};
