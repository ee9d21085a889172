import type { Emblem } from '@/components/icons/IconTile';
import type { PremiumFeature } from '@/types/premium';

interface FeaturePitch {
  emblem: Emblem;
  name: string;
  promise: string;
}

export const FEATURE_PITCHES: Record<PremiumFeature, FeaturePitch> = {
  triggers: {
    emblem: { icon: 'locate-outline', tone: 'red' },
    name: 'Trigger detection',
    promise: 'See which ingredients your symptoms follow, and how sure that is.',
  },
  program: {
    emblem: { icon: 'map-outline', tone: 'indigo' },
    name: 'Six-week program',
    promise: 'A focus for each week, from first entry to a shortlist of triggers.',
  },
  reintroduction: {
    emblem: { icon: 'flask-outline', tone: 'teal' },
    name: 'Reintroduction',
    promise: 'Test one food over three days, and learn how much of it suits you.',
  },
  photo: {
    emblem: { icon: 'camera-outline', tone: 'green' },
    name: 'Photo analysis',
    promise: 'Photograph a meal, and have its ingredients and portions filled in.',
  },
  chat: {
    emblem: { icon: 'chatbubbles-outline', tone: 'violet' },
    name: 'AI chat',
    promise: 'Ask about your last seven days of meals, symptoms and sleep.',
  },
  weeklyReports: {
    emblem: { icon: 'newspaper-outline', tone: 'amber' },
    name: 'Weekly reports',
    promise: 'A short written review after every seven days that you log.',
  },
};
