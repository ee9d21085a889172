import type { Glossary } from '../types';

export const SPANISH: Glossary = {
  codes: ['es'],
  isHeadFirst: true,
  stopWords: 'de, del, la, el, al, en, ecológico, ecológica',
  advisoryPrefixes: 'puede contener, pueden contener, trazas, conservar en',
  translations: `
    and = y, e, o; with = con; from = contiene; free = sin; wheat = trigo; rye = centeno;
    buckwheat = trigo sarraceno, alforfón; barley = cebada; spelt = espelta; oat = avena;
    malt = malta; rice = arroz; corn = maíz; flour = harina; semolina = sémola;
    starch = almidón, fécula; bread = pan; biscuit = galleta; paste = pasta de; noodle = fideo;
    milk = leche, láctea, lácteo; cream = nata; butter = mantequilla, manteca; cheese = queso;
    fresh cheese = queso fresco, requesón; whey = suero, lactosuero; yogurt = yogur; rennet = cuajo;
    lactose = lactosa; lactase = lactasa; ferment = fermento; powder = polvo; garlic = ajo;
    onion = cebolla; shallot = chalota; leek = puerro; artichoke = alcachofa; chicory = achicoria;
    inulin = inulina; oligofructose = oligofructosa, fructooligosacárido; beetroot = remolacha;
    asparagus = espárrago; cauliflower = coliflor; mushroom = champiñón, champiñones, seta;
    celery = apio; chickpea = garbanzo; lentil = lenteja; pea = guisante, chícharo, arveja;
    green bean = judía verde, ejote; pineapple = piña; orange = naranja; strawberry = fresa;
    bean = alubia, judía, frijol, frijoles, haba; soy = soja, soya, haba de soja; cashew = anacardo;
    pistachio = pistacho; almond = almendra; hazelnut = avellana; peanut = cacahuete; coconut = coco;
    apple = manzana; pear = pera; cherry = cereza; watermelon = sandía; apricot = albaricoque;
    peach = melocotón, durazno; plum = ciruela; prune = ciruela pasa; blackberry = mora;
    date = dátil, dátiles; fig = higo; raisin = pasa, uva pasa; grape = uva; honey = miel;
    fructose = fructosa; glucose = glucosa; dextrose = dextrosa; sugar = azúcar;
    syrup = jarabe, sirope; oil = aceite; fat = grasa; lecithin = lecitina; vinegar = vinagre;
    flavouring = aroma, sabor; protein = proteína; fibre = fibra; gum = goma; extract = extracto;
    juice = zumo, jugo; sauce = salsa; seed = semilla; water = agua; salt = sal; egg = huevo;
    yeast = levadura; cocoa = cacao; sunflower = girasol; olive = oliva; carob = garrofín, algarroba;
    potato = patata; tomato = tomate; carrot = zanahoria; pepper = pimiento, pimienta, pimentón;
    lemon = limón; spice = especia; meat = carne; pork = cerdo; chicken = pollo; tuna = atún;
    vegetable = vegetal, vegetales; acid = ácido, acidulante, acidez; colour = colorante;
    emulsifier = emulgente, emulsionante; preservative = conservador, conservante;
    thickener = espesante; stabiliser = estabilizante; antioxidant = antioxidante;
    sweetener = edulcorante; baking powder = gasificante; ingredient = ingrediente`,
};
