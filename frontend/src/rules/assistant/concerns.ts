import { redFlagOf } from '@/rules/redFlags';
import { type Concern, CONCERNS } from '@/types/assistant';
import type { DiaryDay } from '@/types/diary';

const BLOOD = /\b(blood|bleed|bled\b)/;
const VOMIT = /\b(vomit|thr[eo]w\w* up|puk(e|ing)|(being|been|was) sick)/;
const PAIN = /\b(pain|cramp|\w*ache)/;
const LOOSE = /\b(diar+h?o?ea|watery|the runs)/;
const STOOL = /\b(stool|poo(p\w*|s|ed|ing)?\b|fa?eces|bowel movement|diar+h?o?ea)/;

/** A row matches a sentence when all of its patterns do. */
const CONCERN_PATTERNS: [Concern, ...RegExp[]][] = [
  ['emergency', VOMIT, BLOOD],
  ['emergency', VOMIT, /coffee grounds/],
  ['emergency', BLOOD, /\b(heav(y|ily)|a lot|lots|loads|clots?|(won|can)'?t stop)\b/],
  ['emergency', PAIN, /\b(severe|unbearable|excruciating|agoni[sz]ing)/],
  ['emergency', PAIN, /\bworst\b/, /\b(ever|my life)\b/],
  ['bloodyDiarrhoea', BLOOD, LOOSE],
  ['blackStool', STOOL, /\b(black|tarry)\b/],
  ['blood', BLOOD],
  ['worstSeverity', /\b(10|ten) ?(\/|out of|of) ?(10|ten)\b(?!\/)|\bseverity (of )?(10|ten)\b/],
  ['warningSign', /\b(weight|kg|kilos?|pounds|lbs|stone)\b|\dkg\b/, /\b(lost|losing|loss)\b/],
  ['warningSign', /\bswallow/, /\b(trouble|difficult|hard|hurt|pain|can'?t|cannot|struggl)/],
  ['warningSign', LOOSE, /\b(night|overnight|wak(e|ing)|woke)/],
];

/** False positives and negations, which are removed before matching. */
const IGNORED_PHRASES = [
  /\bblood (test|work|result|sugar|glucose|pressure|type|group|count|orange|sausage)/g,
  /\bbloody mary/g,
  /\bblack (bean|pepper|tea|coffee|olive|pudding|rice|lentil|currant)/g,
  /(\bno|\bnot|\bnever|\bwithout|n't) ((any|seen?|had|have|noticed?|been|more|signs? of) )*(blood|bleeding)/g,
];

function findMessageConcerns(message: string): Concern[] {
  let text = message
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/[^\S\n]+/g, ' ');
  for (const phrase of IGNORED_PHRASES) text = text.replace(phrase, '');

  const concerns: Concern[] = [];
  for (const sentence of text.split(/[.?!\n]/)) {
    for (const [concern, ...patterns] of CONCERN_PATTERNS) {
      if (patterns.every((pattern) => pattern.test(sentence))) concerns.push(concern);
    }
  }
  return concerns;
}

/** Returns the red flags in the entries of `days` and in `message`, most urgent first. */
export function findConcerns(days: DiaryDay[], message: string = ''): Concern[] {
  const entryConcerns = days.flatMap((day) => day.entries.map(redFlagOf));
  const concerns = new Set([...entryConcerns, ...findMessageConcerns(message)]);
  return CONCERNS.filter((concern) => concerns.has(concern));
}
