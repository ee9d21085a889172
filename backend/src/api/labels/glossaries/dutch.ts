import type { Glossary } from '../types';

export const DUTCH: Glossary = {
  codes: ['nl'],
  matchesStems: true,
  stopWords: 'de, het',
  advisoryPrefixes: 'kan sporen, sporen van, gemaakt in een, geproduceerd in een, allergie',
  translations: `
    and = en, of; with = met; from = uit, van, bevat; without = zonder; free = vrij; wheat = tarwe;
    buckwheat = boekweit; rye = rogge; barley = gerst; spelt = spelt; oat = haver; malt = mout;
    rice = rijst; corn = maïs; flour = meel, bloem; starch = zetmeel; gluten = gluten; bread = brood;
    breadcrumb = paneermeel; milk = melk; acid = zuur, melkzuur, appelzuur; cream = room;
    butter = boter; buttermilk = karnemelk; cheese = kaas; quark = kwark; yogurt = yoghurt;
    whey = wei, weipoeder; rennet = stremsel; lactose = lactose; culture = zuursel, cultuur;
    powder = poeder; garlic = knoflook; onion = ui, uien, uitjes, uipoeder; shallot = sjalot;
    leek = prei; chicory = cichorei; inulin = inuline; cauliflower = bloemkool;
    mushroom = champignon, paddenstoel; celery = selderij; celeriac = knolselderij;
    chickpea = kikkererwt; lentil = linzen; pea = erwt; bean = bonen; green bean = sperziebonen;
    soy = soja, sojabonen; cashew = cashew; pistachio = pistache; almond = amandel;
    hazelnut = hazelnoot, hazelnoten; peanut = pinda; coconut = kokos; apple = appel;
    potato = aardappel; orange = sinaasappel; pomegranate = granaatappel; pear = peer, peren;
    cherry = kersen; mango = mango; apricot = abrikoos, abrikozen; peach = perzik; plum = pruim;
    blackberry = bramen; date = dadel; fig = vijg; raisin = rozijn, krenten; honey = honing;
    fructose = fructose; oligofructose = oligofructose; glucose = glucose; sugar = suiker;
    syrup = stroop, siroop; oil = olie; fat = vet, vetten; lecithin = lecithine;
    vinegar = azijn; flavouring = aroma; protein = eiwit; fibre = vezel; extract = extract;
    juice = sap; sauce = saus; water = water; salt = zout; egg = ei, eieren, eigeel; yeast = gist;
    cocoa = cacao; chocolate = chocolade; sunflower = zonnebloem; rapeseed = raap, koolzaad;
    palm = palm; carob = johannesbrood; guar = guar; mustard = mosterd; tomato = tomaat, tomaten;
    carrot = wortel; pepper = peper; spice = specerij; herb = kruiden; meat = vlees;
    emulsifier = emulgator; colour = kleurstof; preservative = conserveermiddel;
    thickener = verdikkingsmiddel; baking powder = rijsmiddel; ingredient = ingrediënten`,
};
