import type { Glossary } from '../types';

export const GERMAN: Glossary = {
  codes: ['de'],
  matchesStems: true,
  stopWords: 'der, die, das, bio',
  advisoryPrefixes: 'kann, spuren, mindestens haltbar, hergestellt in einem',
  translations: `
    and = und, oder; with = mit; from = aus, enthält; without = ohne; free = frei;
    wheat = weizen; buckwheat = buchweizen; rye = roggen; barley = gerste; spelt = dinkel, grünkern;
    oat = hafer; malt = malz; rice = reis; corn = mais; millet = hirse; flour = mehl;
    semolina = grieß; starch = stärke; gluten = gluten, kleber; bread = brot, brötchen;
    breadcrumb = paniermehl, semmelbrösel, panade; pasta = nudel, teigware, spätzle;
    sourdough = sauerteig; biscuit = keks, gebäck; wafer = waffel; milk = milch;
    acid = säure, milchsäure, äpfelsäure, säuerungsmittel; cream = sahne, rahm, schmand, obers;
    butter = butter; buttermilk = buttermilch; cheese = käse, emmentaler; cream cheese = frischkäse;
    quark = quark, topfen; whey = molke; yogurt = joghurt, jogurt; rennet = lab, labaustauschstoff;
    lactose = laktose, lactose, milchzucker; lactase = laktase; culture = kultur; powder = pulver;
    dried = getrocknet; garlic = knoblauch; onion = zwiebel; shallot = schalotte;
    spring onion = frühlingszwiebel, lauchzwiebel; leek = lauch, porree; chive = schnittlauch;
    artichoke = artischocke; chicory = zichorie; root = wurzel; inulin = inulin;
    beetroot = rote bete, rote beete, randen; savoy cabbage = wirsing; brussels sprout = rosenkohl;
    asparagus = spargel; cauliflower = blumenkohl; cabbage = weißkohl, rotkohl;
    mushroom = pilz, champignon; celery = sellerie; celeriac = knollensellerie;
    sweet potato = süßkartoffel; chickpea = kichererbse; lentil = linse; pea = erbse; bean = bohne;
    green bean = grüne bohnen, brechbohne; soy = soja, sojabohne; cashew = cashew;
    pistachio = pistazie; almond = mandel; hazelnut = haselnuss; peanut = erdnuss; walnut = walnuss;
    coconut = kokos; apple = apfel; pomegranate = granatapfel; potato = kartoffel, erdäpfel;
    pear = birne; cherry = kirsch; watermelon = wassermelone; mango = mango; chard = mangold;
    apricot = aprikose, marille; peach = pfirsich; plum = pflaume, zwetschge; blackberry = brombeer;
    date = dattel; fig = feige; raisin = rosine, weinbeere, korinthe; sultana = sultanine;
    grape = traube; dextrose = traubenzucker, dextrose; honey = honig; melon = honigmelone;
    agave = agave; fructose = fruktose, fructose, fruchtzucker; glucose = glukose, glucose;
    oligofructose = oligofruktose, oligofructose; sorbitol = sorbit, sorbitol; sorbitan = sorbitan;
    maltitol = maltit, maltitol; xylitol = xylit, xylitol; mannitol = mannit; sugar = zucker;
    syrup = sirup; oil = öl, öle; fat = fett; lean = fettarm; lecithin = lecithin, lezithin;
    vinegar = essig; liquid = flüssig; flavouring = aroma, aromen, geschmack; pectin = pektin;
    protein = eiweiß, protein; fibre = faser, ballaststoff; extract = extrakt; juice = saft;
    sauce = sauce, soße; beer = bier; wine = wein; seed = samen, saat; water = wasser; salt = salz;
    egg = ei, eier, eigelb, vollei; yeast = hefe; cocoa = kakao; chocolate = schokolade;
    coffee = kaffee; vanilla = vanille; sunflower = sonnenblume; rapeseed = raps; palm = palm;
    olive = olive; linseed = leinsamen, leinsaat; sesame = sesam; carob = johannisbrot; guar = guar;
    mustard = senf; tomato = tomate; carrot = karotte, möhre; pepper = pfeffer; paprika = paprika;
    cucumber = gurke; pumpkin = kürbis; lemon = zitrone; orange = orange; strawberry = erdbeer;
    raspberry = himbeer; banana = banane; spice = gewürz; herb = kräuter; meat = fleisch;
    pork = schwein, speck; ham = schinken; beef = rind; chicken = hähnchen, hühner; turkey = pute;
    vegetable = gemüse, pflanzlich; fruit = frucht; emulsifier = emulgator;
    colour = farbstoff, färbend; preservative = konservierung; stabiliser = stabilisator;
    thickener = verdickungsmittel, geliermittel; antioxidant = antioxidationsmittel;
    sweetener = süßungsmittel; baking powder = backtriebmittel; filling = füllung, creme;
    mix = mischung, zubereitung; ingredient = zutaten; grass = gras; fermented = milchsauer;
    flour treatment = mehlbehandlung`,
};
