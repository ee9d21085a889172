export const WEEKS = [
  {
    title: 'Eat as usual',
    focus:
      'Change nothing yet. Log every meal and how you felt, so that Tumwell learns your normal.',
  },
  {
    title: 'Name the ingredients',
    focus: 'Look past the dish. Garlic, onion and milk hide in sauces, stocks and dressings.',
  },
  {
    title: 'Vary your meals',
    focus: 'Foods that always come together cannot be told apart. Split up a few usual pairs.',
  },
  {
    title: 'Look beyond food',
    focus: 'Log stress, mood and water too. A short night or a hard day can pass for a trigger.',
  },
  {
    title: 'Rest one suspect',
    focus:
      'If a food stands out, leave out only that one. Not tested for coeliac disease? Keep eating gluten.',
  },
  {
    title: 'Test and review',
    focus:
      'Try your suspect in a three-day challenge, then take a report to your clinician or dietitian.',
  },
] as const;
