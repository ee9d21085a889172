import type { Glossary } from '../types';

/** Maps synonyms and spelling variants to the names in the term tables. */
export const ENGLISH: Glossary = {
  codes: ['en'],
  stopWords: 'of, the, a, an, s, organic',
  advisoryPrefixes: `may contain, may also contain, can contain, might contain, may be present, traces,
    trace of, trace amounts, possible traces, allergy advice, allergy information, allergens,
    allergen advice, allergen info, allergen statement, allergen warning,
    for allergens, free from, contains no, does not contain, not suitable, suitable for, made in a,
    produced in a, processed in a, manufactured in, manufactured on, packed in a, packaged in a,
    prepared in a, made on, processed on, produced on, best before, serving suggestion`,
  translations: `
    and = or, and or, nor; without = no; from = derived from, contains, containing, including;
    soy = soya, soja, soybean, soyabean, soy bean, soya bean; soy milk = soymilk, soyamilk;
    corn = maize, cornmeal, cornflake; corn starch = cornstarch, cornflour; sweetcorn = sweet corn;
    wheat = wholewheat, wheatflour, wheatgerm, wheatmeal, wheatflake, wheatbran, wheaten;
    buckwheat = buck wheat; oat = oatmeal, oatflake, oatbran; bulgur = bulghur, bulgar;
    breadcrumb = panko; pitta = pita; lasagne = lasagna; yogurt = yoghurt, yogourt, yoghourt;
    milk fat = milkfat; butter oil = butteroil; skimmed = skim, nonfat; powder = powdered;
    dried = dry, dehydrated; sour cream = soured cream; emmental = emmenthal, emmentaler;
    chickpea = chick pea, garbanzo, garbanzo bean, chana; hummus = houmous; dal = dhal, dahl;
    broad bean = fava, faba, fava bean, faba bean; bean sprout = beansprout; lupin = lupine;
    edamame = edamame bean, edamame soy bean, edamame soya bean; cashew = cashewnut;
    peanut = groundnut; pine nut = pinenut, pine kernel; linseed = flax, flaxseed; poppy = poppyseed;
    rapeseed = canola, colza; spring onion = scallion, escallion, green onion, salad onion;
    beetroot = beet; courgette = zucchini; aubergine = eggplant; rocket = arugula; swede = rutabaga;
    chilli = chili, chile, chillies, chilies; pepper = peppercorn, capsicum; pimento = pimiento;
    coriander = cilantro; liquorice = licorice; passion fruit = passionfruit; apple = applesauce;
    pineapple = pine apple; melon = honeydew, honey dew; watermelon = water melon; lychee = litchi;
    cocoa = cacao; leaf = leaves; fibre = fiber; gelatine = gelatin; hydrolysed = hydrolyzed;
    flavouring = flavour, flavor, flavoring, aroma; flavoured = flavored;
    colour = color, colouring, coloring; colouring food = colouring food, coloring food;
    stabiliser = stabilizer; sulphite = sulfite, metabisulphite, metabisulfite; sulphate = sulfate;
    glycerol = glycerin, glycerine; thiamin = thiamine; lecithin = lecithine;
    xylitol = birch sugar; green top = green part; green top from = green top of, green part of`,
};
