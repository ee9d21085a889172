import type { Glossary } from '../types';

/** Swedish, Danish and Norwegian, which labels often combine in one list. */
export const SCANDINAVIAN: Glossary = {
  codes: ['sv', 'da', 'nb', 'nn', 'no'],
  matchesStems: true,
  stopWords: 'ekologisk, økologisk',
  advisoryPrefixes: 'kan innehålla, kan inneholde, kan indeholde, spår av, spor af',
  translations: `
    and = och, og, eller; with = med; from = av, af, från, fra; without = utan, uten, uden;
    free = fri; wheat = vete, hvete, hvede; buckwheat = bovete, bokhvete, boghvede;
    rye = råg, rug, rågmjöl, rugmel; barley = bygg, byg, kornmjöl; spelt = dinkel; oat = havre;
    malt = malt; maltodextrin = maltodextrin, maltodekstrin; rice = ris, rismjöl, rismel;
    corn = majs, mais; flour = mjöl, mel; starch = stärkelse, stivelse; gluten = gluten;
    milk = mjölk, melk, mælk; acid = syra, syre, mjölksyra, melkesyre, mælkesyre, äppelsyra, eplesyre;
    cream = grädde, fløte, fløde; butter = smör; cheese = ost; whey = vassle, myse, valle;
    yogurt = yoghurt; rennet = löpe, løbe; lactose = laktos; lactase = laktas; culture = kultur;
    powder = pulver; garlic = vitlök, hvitløk, hvidløg; leek = purjolök, purre, porre;
    onion = lök, løg, lökpulver, løgpulver, rödlök; mushroom = champinjon, sjampinjong, svamp;
    chickpea = kikärt, kikert, kikært; lentil = linser; pea = ärtor, erter, ærter;
    bean = bönor, bønner; soy = soja, soya; cashew = cashew; almond = mandel, mandler;
    coconut = kokos; apple = äpple, äppel, eple, æble; pear = päron, pære; apricot = aprikos, abrikos;
    date = dadlar, dadler; raisin = russin, rosin; honey = honung, honning; fructose = fruktos;
    glucose = glukos; sugar = socker, sukker; syrup = sirap, sirup; oil = olja, olje, olie;
    fat = fett, fedt; lecithin = lecitin, lecithin; vinegar = ättika, vinäger, eddik;
    flavouring = arom; protein = protein; fibre = fiber; sauce = sås, saus;
    water = vatten, vann, vand; salt = salt; egg = ägg, æg; yeast = jäst, gjær, gær; cocoa = kakao;
    rapeseed = raps; potato = potatis, potet, kartof; tomato = tomat; pepper = peppar, peber;
    spice = krydd; meat = kött, kjøtt, kød; emulsifier = emulgeringsmedel, emulgator;
    pineapple = ananas; banana = banan; lemon = citron, sitron; orange = apelsin, appelsin;
    cauliflower = blomkål; olive = oliv; carrot = morot, morötter, gulrot, gulerod;
    strawberry = jordgubb, jordbær; peach = persika, fersken; plum = plommon, plomme;
    egg yolk = äggula, eggeplomme, æggeblomme;
    preservative = konservering; ingredient = ingredienser`,
};
