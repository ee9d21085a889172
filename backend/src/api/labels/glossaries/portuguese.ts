import type { Glossary } from '../types';

export const PORTUGUESE: Glossary = {
  codes: ['pt'],
  isHeadFirst: true,
  stopWords: 'de, do, da, em',
  advisoryPrefixes: 'pode conter, vestígios, alérgicos, não contém',
  translations: `
    and = e, ou; with = com; from = contém; free = sem; wheat = trigo; buckwheat = trigo sarraceno;
    rye = centeio; barley = cevada; spelt = espelta; oat = aveia; malt = malte; rice = arroz;
    corn = milho; flour = farinha; semolina = sêmola; starch = amido, fécula; bread = pão;
    biscuit = bolacha; paste = pasta; milk = leite; cream = nata; butter = manteiga; cheese = queijo;
    whey = soro; yogurt = iogurte; rennet = coalho; ferment = fermento; powder = pó; garlic = alho;
    onion = cebola; leek = alho francês, alho porro; chicory = chicória; inulin = inulina;
    cauliflower = couve flor; mushroom = cogumelo; celery = aipo; chickpea = grão de bico;
    lentil = lentilha; pea = ervilha; bean = feijão; green bean = feijão verde; soy = soja;
    cashew = caju; almond = amêndoa; hazelnut = avelã; peanut = amendoim; coconut = coco;
    apple = maçã; pear = pera; cherry = cereja; mango = manga; apricot = alperce, damasco;
    peach = pêssego; plum = ameixa; blackberry = amora; date = tâmara; fig = figo; raisin = passa;
    grape = uva; honey = mel; fructose = frutose; glucose = glicose; xylitol = xilitol;
    sugar = açúcar; syrup = xarope; oil = óleo, azeite; fat = gordura; lecithin = lecitina;
    vinegar = vinagre; flavouring = aroma, aromatizante, sabor; protein = proteína; fibre = fibra;
    juice = sumo, suco; sauce = molho; water = água; salt = sal; egg = ovo; yeast = levedura;
    cocoa = cacau; sunflower = girassol; carob = alfarroba; potato = batata; cassava = mandioca;
    tomato = tomate; spice = especiaria; meat = carne; acid = ácido, acidez; colour = corante;
    emulsifier = emulsionante, emulsificante; preservative = conservante; thickener = espessante;
    ingredient = ingrediente`,
};
