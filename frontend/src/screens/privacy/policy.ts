import { HEALTH_EMBLEM } from '@/components/health/emblems';
import type { Emblem } from '@/components/icons/IconTile';

interface PolicySection {
  emblem: Emblem;
  title: string;
  paragraphs: string[];
}

export const POLICY_SECTIONS: PolicySection[] = [
  {
    emblem: HEALTH_EMBLEM,
    title: 'Health data',
    paragraphs: [
      'If you allow it, Tumwell reads your sleep, steps, workouts, heart rate and heart rate variability from your phone’s health app. It never writes to that app.',
      'It keeps a summary on this phone, to show your figures and how they go with your symptoms. Health data is never sold or used for advertising.',
    ],
  },
  {
    emblem: { icon: 'book-outline', tone: 'blue' },
    title: 'Your diary',
    paragraphs: [
      'Entries, photos, chats and reports are kept on this phone, and left out of its cloud backups. Scores, triggers and health links are worked out here too.',
    ],
  },
  {
    emblem: { icon: 'cloud-upload-outline', tone: 'violet' },
    title: 'What can leave this phone',
    paragraphs: [
      'Photo analysis sends a small copy of the meal photo. Chat sends your question. Chat and weekly reports send a summary of 7 days, which includes your conditions, sleep and heart rate. Each asks you first.',
      'Our server passes these to an AI model for the answer, and keeps no copy. Looking up a barcode sends only its digits.',
      'An export or a PDF goes only where you share it, and can include health data.',
    ],
  },
  {
    emblem: { icon: 'options-outline', tone: 'green' },
    title: 'Your choices',
    paragraphs: [
      'In Settings you can turn off health sync and remove the copied data, stop anything from being sent, export everything, or delete all data.',
    ],
  },
];
