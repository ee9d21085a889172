import type { TermRule } from '../types';

/** Terms with no FODMAP group at the amounts in packaged food. They mark a name as recognised. */
export const LOW_FODMAP: TermRule[] = [
  // The longest match wins, so each of these masks the source term inside it.
  {
    names: `cocoa butter, peanut butter, shea butter, nut butter, cream tartar, cocoa bean,
      coffee bean, vanilla bean, tonka bean, locust bean, carob bean, guar bean, green bean,
      french bean, runner bean, string bean, wax bean, jelly bean, bean sprout, soy sprout,
      cherry tomato, plum tomato, cherry pepper, acerola cherry, prickly pear, celery seed,
      celery salt, celery root, onion seed, garlic chive, garlic infused, onion infused,
      infused with garlic, oyster mushroom, black currant, red currant, grape sugar, grape seed,
      apricot kernel, mango kernel, pea fibre, soy fibre, apple fibre, apple extract, sugar beetroot,
      cider vinegar, apple cider vinegar, milk thistle, hydrolysed soy protein, soy protein isolate,
      hydrogenated soy, soy and rapeseed, soy and sunflower, soy and cottonseed, soy and palm,
      spring onion green, leek green`,
  },
  { foodName: 'dark chocolate', names: 'chocolate, dark chocolate' },
  { foodName: 'polenta', names: 'corn, polenta' },
  {
    names: `water, salt, brine, sugar, sucrose, maltose, caramel, molasses, treacle, maple, stevia,
      cocoa, coffee, tea, matcha, rooibos, yeast, gelatine, cane syrup, cane juice, palm kernel,
      wine, rum, whisky, vodka, liqueur, kirsch, cognac, mirin, hop, balsamic, mustard, mayonnaise`,
  },
  {
    names: `rice, popcorn, buckwheat, quinoa, millet, sorghum, teff, amaranth, tapioca,
      cassava, arrowroot, konjac, psyllium, peanut, walnut, pecan, macadamia, brazil nut, pine nut,
      tiger nut, chestnut, coconut, sesame, tahini, sunflower, linseed, chia, hemp, poppy, rapeseed,
      palm, shea, cottonseed, safflower, olive, carob, guar, tara`,
  },
  {
    names: `potato, tomato, carrot, parsnip, turnip, swede, celeriac, radish, pumpkin, squash,
      butternut, courgette, aubergine, cucumber, gherkin, caper, pepper, pimento, chilli, jalapeno,
      chipotle, spinach, lettuce, rocket, endive, escarole, radicchio, chard, kale, cress, watercress,
      cabbage, sauerkraut, pak choi, broccoli, fennel, bamboo, edamame, okra, seaweed, algae, nori,
      spirulina, rhubarb, truffle, yam, kohlrabi, sorrel`,
  },
  {
    names: `banana, plantain, orange, mandarin, clementine, tangerine, lemon, lime, citrus, bergamot,
      yuzu, pineapple, kiwi, papaya, passion fruit, guava, melon, cantaloupe, strawberry, raspberry,
      blueberry, bilberry, cranberry, lingonberry, blackcurrant, redcurrant, elderberry, elderflower,
      gooseberry, chokeberry, acerola, acai, quince, tamarind, hibiscus, rose, aloe`,
  },
  {
    names: `basil, parsley, chive, coriander, dill, mint, peppermint, spearmint, oregano, marjoram,
      thyme, rosemary, sage, bay, tarragon, chervil, lovage, savory, lemongrass, verbena, lavender,
      chamomile, ginger, galangal, turmeric, paprika, cayenne, cumin, caraway, cinnamon, nutmeg, mace,
      clove, cardamom, allspice, anise, aniseed, fenugreek, saffron, juniper, liquorice, curry,
      horseradish, wasabi, vanilla, herb, spice`,
  },
  {
    names: `egg, yolk, meat, beef, veal, pork, ham, bacon, lard, lardon, salami, lamb, chicken, turkey,
      duck, goose, rabbit, poultry, liver, blood, casing, collagen, fish, salmon, trout, tuna, cod,
      haddock, pollock, hake, hoki, mackerel, herring, sardine, anchovy, prawn, shrimp, crab, lobster,
      mussel, oyster, scallop, clam, squid, crustacean, mollusc`,
  },
  {
    role: 'additive',
    names: `acid, acidifier, acidity regulator, additive, agent, preservative, stabiliser, sweetener,
      humectant, flavouring enhancer, baking powder, soda, vitamin, mineral, iron, zinc, calcium,
      sodium, potassium, magnesium, ammonium, iodine, niacin, thiamin, riboflavin, biotin, carotene,
      annatto, curcumin, anthocyanin, carbonate, bicarbonate, phosphate, diphosphate, citrate,
      lactate, sorbate, benzoate, nitrite, nitrate, sulphite, sulphate, dioxide, glutamate,
      polysorbate, sorbitan, maltol, monoglyceride, diglyceride, glycerol, cellulose, carrageenan,
      agar, xanthan, wax, beeswax, shellac, vanillin, caffeine, taurine, sucralose, aspartame,
      acesulfame, saccharin, steviol, erythritol, polydextrose, lactase, smoke, alum, lactobacillus,
      streptococcus, bifidobacterium, flour treatment, flour improver, dough conditioner`,
  },
  // A heading is unrecognised on its own, and is replaced by its parts when it has any.
  {
    role: 'heading',
    names: `ingredient, sauce, filling, coating, topping, glaze, dressing, marinade, seasoning, stock,
      broth, preparation, mix, blend, base, salad, cereal, fruit, vegetable, plant, vegan, nut, seed,
      juice, syrup, condiment`,
  },
];
