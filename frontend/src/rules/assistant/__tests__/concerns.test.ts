import { findConcerns } from '../concerns';

test.each([
  ['There was blood in my stool this morning', 'blood'],
  ['Is BLEEDING normal with IBS?', 'blood'],
  ['No pain, but blood on the paper', 'blood'],
  ['My blood test was fine but I saw blood in the toilet', 'blood'],
  ['I have bloody diarrhea', 'bloodyDiarrhoea'],
  ['My poo is black and sticky', 'blackStool'],
  ['I threw up blood', 'emergency'],
  ['The bleeding won’t stop', 'emergency'],
  ['I have sudden severe pain', 'emergency'],
  ['This is the worst stomach ache I have ever had', 'emergency'],
  ['The bloating is 10/10', 'worstSeverity'],
  ['I lost 6kg without trying', 'warningSign'],
  ['It is hard to swallow', 'warningSign'],
  ['Diarrhoea wakes me at night', 'warningSign'],
])('"%s" raises the concern %s', (message, expected) => {
  expect(findConcerns([], message)[0]).toBe(expected);
});

test.each([
  'How has my week been?',
  'On which day was my pain worst?',
  'Should I ask for a blood test?',
  'Are blood oranges low FODMAP?',
  'I had diarrhoea but no blood',
  'I haven’t seen any blood',
  'Do black beans change my stool?',
  'I like my coffee black. Does it loosen stool?',
  'What did I eat on 10/10/2026?',
])('"%s" raises no concern', (message) => {
  expect(findConcerns([], message)).toEqual([]);
});
