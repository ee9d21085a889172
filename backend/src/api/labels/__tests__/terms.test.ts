import { findTableFood } from '../../foods';
import { matchTerms, TERMS } from '../terms';

function listNames(terms) {
  return terms.map(({ name }) => name);
}

describe('the term tables', () => {
  it('have no term that another term shadows', () => {
    const shadowedTerms = TERMS.filter((term) => matchTerms(term.name.split(' '))[0] !== term);

    expect(listNames(shadowedTerms)).toEqual([]);
  });

  it('use only foodName values that the food table contains', () => {
    const unlinkedTerms = TERMS.filter(({ foodName }) => foodName && !findTableFood(foodName));

    expect(listNames(unlinkedTerms)).toEqual([]);
  });

  it("give a term no group that its food's entry lacks", () => {
    const conflictingTerms = TERMS.filter(({ name, foodName = name, groups = [] }) => {
      const food = findTableFood(foodName);
      return food && groups.some((group) => !food.groups.includes(group));
    });

    expect(listNames(conflictingTerms)).toEqual([]);
  });
});
