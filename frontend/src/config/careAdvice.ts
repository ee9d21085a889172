import type { RedFlag } from '@/rules/redFlags';

export const CARE_ADVICE: Record<RedFlag, { title: string; advice: string }> = {
  bloodyDiarrhoea: {
    title: 'Please seek care today',
    advice:
      'Blood with loose or watery stool needs a clinician today. Call your doctor or an urgent care line.',
  },
  blood: {
    title: 'Please see a clinician',
    advice:
      'Blood in stool often has a simple cause, but a clinician should always check it. Book an appointment soon.',
  },
  worstSeverity: {
    title: 'Please see a clinician',
    advice:
      'A symptom of 10 out of 10 should be checked by a clinician, and soon if it is new or does not ease.',
  },
};

export const EMERGENCY_SIGNS =
  'Heavy bleeding, vomiting blood or sudden severe pain is an emergency: call your emergency number. Black stool or bloody diarrhoea needs care the same day.';
