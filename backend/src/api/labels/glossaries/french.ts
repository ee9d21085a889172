import type { Glossary } from '../types';

export const FRENCH: Glossary = {
  codes: ['fr'],
  isHeadFirst: true,
  stopWords: 'de, d, du, des, la, le, les, l, à, au, aux, en, bio, biologique',
  advisoryPrefixes: `peut contenir, peut également contenir, peuvent contenir, susceptible de contenir,
    trace éventuelle, trace possible, trace de, présence possible, présence éventuelle,
    dans un atelier, dans une usine, à consommer, à conserver, ne contient pas`,
  translations: `
    and = et, ou, et ou; with = avec; from = dont, contient, issu de, issue de; free = sans;
    wheat = blé, froment; buckwheat = sarrasin, blé noir; rye = seigle; barley = orge; oat = avoine;
    spelt = épeautre; bulgur = boulgour, boulghour; malted = malté, maltée; rice = riz; corn = maïs;
    flour = farine; semolina = semoule; starch = amidon, fécule; bread = pain; sourdough = levain;
    breadcrumb = chapelure, panure; pasta = pâtes, pâte alimentaire, nouille; paste = pâte;
    pastry = pâte feuilletée, pâte brisée, pâte sablée; wafer = gaufrette; cake = génoise, gâteau;
    milk = lait, laitier, laitière; cream = crème; butter = beurre; cheese = fromage;
    whey = lactosérum, petit lait; buttermilk = babeurre; yogurt = yaourt, yogourt; rennet = présure;
    fresh cheese = fromage blanc, fromage frais; lactose free = délactosé; skimmed = écrémé;
    whole = entier; powder = poudre; dried = sec, séché, séchée, déshydraté, déshydratée;
    garlic = ail; onion = oignon; shallot = échalote; leek = poireau; artichoke = artichaut;
    spring onion = ciboule, oignon vert; chicory = chicorée; root = racine; inulin = inuline;
    lettuce = laitue, mâche, batavia, frisée, scarole, chicorée frisée, chicorée rouge,
    chicorée scarole, salade; jerusalem artichoke = topinambour; salsify = salsifis;
    beetroot = betterave; asparagus = asperge; cauliflower = chou fleur; cabbage = chou;
    brussels sprout = chou de bruxelles, choux de bruxelles; mushroom = champignon, cèpe, bolet;
    celery = céleri; celeriac = céleri rave; sweet potato = patate douce; avocado = avocat;
    chickpea = pois chiche, pois chiches; lentil = lentille; pea = pois; broad bean = fève;
    bean = haricot; green bean = haricot vert, haricot beurre, haricot plat; soy = soja;
    cocoa = cacao, fève de cacao; sprout = pousse; cashew = cajou; pistachio = pistache;
    almond = amande; hazelnut = noisette; peanut = arachide, cacahuète; walnut = noix;
    coconut = coco, noix de coco; apple = pomme; potato = pomme de terre; pear = poire;
    cherry = cerise, griotte; watermelon = pastèque; mango = mangue; apricot = abricot;
    peach = pêche; plum = prune, quetsche; prune = pruneau; blackberry = mûre; date = datte;
    day = date; fig = figue; grape = raisin; sultana = sultanine; lychee = litchi; honey = miel;
    catch = pêché en, pêché dans, zone de pêche, pêche durable, pêche responsable, pêché à;
    sugar = sucre; syrup = sirop; oil = huile; fat = graisse, matière grasse, gras;
    lecithin = lécithine; vinegar = vinaigre; cider = cidre; flavouring = arôme, saveur, goût;
    flavoured = aromatisé, aromatisée; protein = protéine; pectin = pectine; gum = gomme;
    maltodextrin = maltodextrine; alcohol = alcool; beer = bière; wine = vin; extract = extrait;
    juice = jus; seed = graine, pépin; leaf = feuille; wood = bois; water = eau; salt = sel;
    egg = œuf; yeast = levure; chocolate = chocolat; coffee = café; tea = thé; vanilla = vanille;
    sunflower = tournesol; rapeseed = colza; palm = palme, palmiste; linseed = lin; carob = caroube;
    chestnut = châtaigne, marron; mustard = moutarde; tomato = tomate; carrot = carotte;
    pepper = poivre, poivron; chilli = piment; spinach = épinard; pumpkin = potiron, courge;
    lemon = citron; strawberry = fraise; raspberry = framboise; banana = banane; pineapple = ananas;
    parsley = persil; spice = épice; herb = herbe, aromate, plante aromatique; meat = viande;
    pork = porc; ham = jambon; beef = bœuf; chicken = poulet, volaille; turkey = dinde;
    duck = canard; fish = poisson; salmon = saumon; tuna = thon; prawn = crevette;
    vegetable = légume, végétal, végétale, végétaux; acid = acide, acidifiant, acidité;
    emulsifier = émulsifiant; colour = colorant, colorante; preservative = conservateur;
    thickener = épaississant, gélifiant; stabiliser = stabilisant; antioxidant = antioxydant;
    sweetener = édulcorant; vitamin = vitamine; baking powder = poudre à lever;
    filling = garniture, fourrage, farce; mix = mélange; stock = bouillon; treatment = traitement`,
};
