import type { SharingPurpose } from '@/types/settings';

interface ConsentText {
  name: string;
  question: string;
  subtitle: string;
  sentData: string;
  localData: string;
}

const SUMMARY =
  'meals, symptoms, stool, stress, water, scores, sleep and heart rate, with the conditions that you ticked.';
const NOT_IN_SUMMARY = 'Your notes, photos and supplements, and the rest of your diary.';

export const CONSENT_TEXTS: Record<SharingPurpose, ConsentText> = {
  photo: {
    name: 'Meal photos',
    question: 'Send meal photos to be analysed?',
    subtitle: 'A small copy of each photo that you take or choose',
    sentData: 'A small copy of each meal photo that you take or choose.',
    localData: 'Where and when it was taken, your other photos and your diary.',
  },
  chat: {
    name: 'Chat',
    question: 'Share your week with the chat?',
    subtitle: 'Each question, with a summary of your last 7 days',
    sentData: `Each question, and a summary of your last 7 days: ${SUMMARY}`,
    localData: NOT_IN_SUMMARY,
  },
  weeklyReport: {
    name: 'Weekly reports',
    question: 'Send each week to be written up?',
    subtitle: 'A summary after every 7 days that you log',
    sentData: `After every 7 days that you log, a summary of them: ${SUMMARY}`,
    localData: NOT_IN_SUMMARY,
  },
};
