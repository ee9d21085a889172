export interface Sitting {
  hour: number;
  /** How often it is eaten at all. */
  share: number;
  /** Each meal's name, then its foods by their names in the food table. */
  meals: [name: string, ...foods: string[]][];
}

export const SAMPLE_MENU: Sitting[] = [
  {
    hour: 7.7,
    share: 1,
    meals: [
      ['Porridge', 'oats', 'blueberries', 'lactose-free milk'],
      ['Porridge', 'oats', 'blueberries', 'lactose-free milk'],
      ['Eggs on toast', 'egg', 'gluten-free bread', 'butter'],
    ],
  },
  {
    hour: 12.8,
    share: 0.97,
    meals: [
      ['Salmon and rice', 'salmon', 'rice', 'cucumber'],
      ['Salmon and rice', 'salmon', 'rice', 'cucumber'],
      ['Cheese sandwich', 'wheat bread', 'cheddar', 'lettuce'],
      ['Chicken salad', 'chicken', 'lettuce', 'tomato', 'cucumber'],
      ['Jacket potato with tuna', 'potato', 'tuna', 'butter'],
    ],
  },
  {
    hour: 16,
    share: 0.5,
    meals: [
      ['Apple', 'apple'],
      ['Orange', 'orange'],
      ['Latte', 'coffee', 'milk'],
      ['Strawberries', 'strawberries'],
    ],
  },
  {
    hour: 19,
    share: 1,
    meals: [
      ['Tomato pasta', 'gluten-free pasta', 'garlic', 'tomato'],
      ['Chicken stir-fry', 'chicken', 'rice', 'carrot', 'garlic'],
      ['Roast chicken', 'chicken', 'potato', 'carrot'],
      ['Cottage pie', 'beef', 'potato', 'carrot', 'onion'],
      ['Spinach omelette', 'egg', 'spinach', 'cheddar'],
      ['Quinoa bowl', 'quinoa', 'chickpeas', 'spinach', 'tomato'],
      ['Tuna pasta', 'gluten-free pasta', 'tuna', 'spinach'],
    ],
  },
];
