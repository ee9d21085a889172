import type { Glossary } from '../types';

export const ITALIAN: Glossary = {
  codes: ['it'],
  isHeadFirst: true,
  stopWords: 'di, d, del, della, dell, al, alla, all, ai, in, biologico, biologica',
  advisoryPrefixes: 'può contenere, tracce, in uno stabilimento, conservare in',
  translations: `
    and = e, ed, o; with = con; from = contiene, da; free = senza; wheat = frumento, grano;
    buckwheat = grano saraceno; rye = segale; barley = orzo; oat = avena; malt = malto; rice = riso;
    corn = mais, granoturco; flour = farina; semolina = semola; starch = amido, fecola;
    gluten = glutine; bread = pane; breadcrumb = pangrattato; biscuit = biscotto, biscotti;
    paste = pasta di; milk = latte; cream = panna; butter = burro; cheese = formaggio, formaggi;
    fresh cheese = formaggio fresco; whey = siero; rennet = caglio; lactose = lattosio;
    lactase = lattasi; lactose free = delattosato; ferment = fermenti; powder = polvere;
    garlic = aglio; onion = cipolla, cipolle; shallot = scalogno; leek = porro, porri;
    artichoke = carciofo, carciofi; chicory = cicoria; inulin = inulina; beetroot = barbabietola;
    oligofructose = oligofruttosio; asparagus = asparagi; cauliflower = cavolfiore;
    mushroom = funghi; celery = sedano; chickpea = ceci; lentil = lenticchie; pea = piselli, pisello;
    bean = fagioli; green bean = fagiolini; soy = soia; cashew = anacardi; coconut = cocco;
    pistachio = pistacchio, pistacchi; almond = mandorla, mandorle; hazelnut = nocciola, nocciole;
    peanut = arachidi; apple = mela, mele; pear = pera, pere; cherry = ciliegia, ciliegie, amarene;
    apricot = albicocca, albicocche; peach = pesca, pesche; plum = prugna, prugne; date = datteri;
    fig = fichi; raisin = uvetta, uva passa, uva sultanina; grape = uva; honey = miele;
    fructose = fruttosio; glucose = glucosio; dextrose = destrosio; sorbitol = sorbitolo;
    maltitol = maltitolo; xylitol = xilitolo; mannitol = mannitolo; sugar = zucchero;
    syrup = sciroppo; oil = olio, oli; fat = grasso, grassi; lecithin = lecitina, lecitine;
    vinegar = aceto; flavouring = aroma, aromi, gusto; protein = proteine; fibre = fibra;
    extract = estratto; juice = succo; sauce = salsa; seed = semi; water = acqua; salt = sale;
    egg = uova, uovo; yeast = lievito; cocoa = cacao; chocolate = cioccolato; coffee = caffè;
    sunflower = girasole; olive = oliva; carob = carrube; potato = patate; carrot = carote;
    tomato = pomodoro, pomodori; pepper = pepe; lemon = limone; spice = spezie; meat = carne;
    pork = suino; chicken = pollo; vegetable = vegetale, vegetali; acid = acido, acidità;
    emulsifier = emulsionante, emulsionanti; colour = colorante, coloranti;
    preservative = conservante, conservanti; thickener = addensante, addensanti, gelificante;
    antioxidant = antiossidante; baking powder = agenti lievitanti; ingredient = ingredienti`,
};
