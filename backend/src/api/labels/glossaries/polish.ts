import type { Glossary } from '../types';

export const POLISH: Glossary = {
  codes: ['pl'],
  isHeadFirst: true,
  matchesStems: true,
  stopWords: 'z, ze, w',
  advisoryPrefixes: 'może zawierać, śladowe ilości, możliwa obecność, na terenie zakładu',
  translations: `
    and = i, lub, oraz; free = bez; wheat = pszen; buckwheat = grycz; rye = żytni, żyto, żyta;
    barley = jęczmie; spelt = orkisz; oat = owsian, owies; rice = ryż, ryżow; corn = kukurydz;
    flour = mąka; starch = skrobi; gluten = gluten; pasta = makaron; milk = mlek, mleczn;
    acid = kwas, mlekow, kwas jabłkowy; cream = śmietan; butter = masło; cheese = ser;
    quark = twaróg; whey = serwatk; yogurt = jogurt; rennet = podpuszczk; lactose = laktoz;
    lactase = laktaz; culture = kultur; powder = proszk; garlic = czosn; onion = cebul; leek = por;
    chicory = cykori; inulin = inulin; cauliflower = kalafior; mushroom = pieczark, grzyb;
    chickpea = ciecierzyc; lentil = soczewic; pea = groch, groszek; bean = fasol;
    soy = soja, soi, sojow; cashew = nerkowc; almond = migdał; coconut = kokos; apple = jabłk, jabłek;
    pear = gruszk; cherry = wiśni; apricot = morel; peach = brzoskwi; plum = śliwk; date = daktyl;
    raisin = rodzyn; honey = miód; fructose = fruktoz; glucose = glukoz; xylitol = ksylitol;
    sugar = cukier; syrup = syrop; oil = olej; fat = tłuszcz; skimmed = odtłuszcz;
    lecithin = lecytyn; vinegar = ocet; flavouring = aromat; protein = białk; fibre = błonnik;
    sauce = sos; water = woda; salt = sól; egg = jaja, jaj; yeast = drożdż; cocoa = kakao;
    sunflower = słonecznik; potato = ziemnia; tomato = pomidor; spice = przypraw; meat = mięso;
    emulsifier = emulgator; colour = barwnik; preservative = konserwując; ingredient = składniki`,
};
