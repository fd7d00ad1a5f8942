import { expect, it } from "vitest";
import { checkText } from "../../test/support/allergen-check";

it.each([
  ["en", "Whey powder, semolina, preservative: E220", "+gluten +milk +sulphites"],
  ["en", "Anchovies, prawns, mussels, tahini", "+crustaceans +fish +molluscs +sesame"],
  ["en", "Celeriac, lupin flour, tofu, lysozyme", "+celery +eggs +lupin +soy"],
  ["en", "Apricots, preservative (220)", "+sulphites"],
  ["en", "Flour, water, salt", "+gluten"],
  ["en", "Organic flour, egg wash, Worcester sauce", "+eggs +fish +gluten"],
  ["es", "Harina ecológica, crema batida", "+gluten +milk"],
  ["de", "Kuh- und Kokosmilch, Hasel- und Kokosnüsse", "+milk +tree_nuts"],
  ["fr", "Lait de coco et de vache", "+milk"],
  ["fr", "Lactosérum, épeautre, jaunes d’œufs, cabillaud", "+eggs +fish +gluten +milk"],
  ["fr", "Noix de Saint-Jacques, anhydride sulfureux", "+molluscs +sulphites"],
  ["de", "Vollmilchpulver, Hartweizengrieß, Hühnereiweiß", "+eggs +gluten +milk"],
  ["de", "Natriummetabisulfit, Senfsaat, Knollensellerie", "+celery +mustard +sulphites"],
  ["de", "Erd- und Haselnüsse", "+peanuts +tree_nuts"],
  ["de", "Schlagobers, Baumnüsse, Crevetten", "+crustaceans +milk +tree_nuts"],
  ["nl", "Tarwebloem, weipoeder, scharrelei, kabeljauwfilet", "+eggs +fish +gluten +milk"],
  ["nl", "Scharrelkipeiwitpoeder", "+eggs"],
  ["nl", "Schaal- en weekdieren", "+crustaceans +molluscs"],
  ["it", "Semola, siero, tuorlo, alici, vongole", "+eggs +fish +gluten +milk +molluscs"],
  ["es", "Ajonjolí, maní, camarones, altramuces", "+crustaceans +lupin +peanuts +sesame"],
  ["pt", "Gergelim, requeijão, amêijoas, castanha-do-pará", "+milk +molluscs +sesame +tree_nuts"],
])("finds compounds, inflections and derivatives: %s %j", (language, text, expected) => {
  expect(checkText(language, "ingredients", text)).toBe(expected);
});

it.each([
  ["en", "Coconut milk, buckwheat, nutmeg, cocoa butter, eggplant", ""],
  ["en", "Butternut squash, cream of tartar, oyster mushrooms, pine nuts", ""],
  ["en", "Calcium sulphate, lactic acid, glucono-delta-lactone, maltodextrin", ""],
  ["en", "Rice flour, water chestnuts, butter beans, E2200, vegan cheese", ""],
  ["en", "Coconut milk powder, sulphite ammonia caramel, glutinous rice", ""],
  ["fr", "Lait de coco, blé noir, noix de muscade, beurre de cacao, bœuf, laitue", ""],
  ["fr", "Farine de blé noir, poudre de lait de coco", ""],
  ["fr", "Sucre de canne roux", ""],
  ["fr", "Terrine de caille, pâté de campagne", ""],
  ["it", "Salsiccia sarda, sale a grana grossa", ""],
  ["de", "Mal zu süß, mal zu sauer", ""],
  ["fr", "Semoule de maïs, sulfate de calcium, boisson, crème de marrons", ""],
  ["de", "Kokosmilch, Buchweizenmehl, Muskatnuss, Kakaobutter, Milchsäure", ""],
  ["de", "Erbsenfaser, Schweineschmalz, Johannisbrotkernmehl, Reis, Wein, Eisen", ""],
  ["de", "Kokosnüsse, Erdmandeln, Austernpilze, Erbseneiweiß, Maisgrieß", ""],
  ["nl", "Kokosmelk, boekweit, nootmuskaat, cacaoboter, melkzuur, karamelkleur, prei", ""],
  ["it", "Latte di cocco, grano saraceno, noce moscata, burro di cacao, pasta di cacao", ""],
  ["it", "Pesche, polpa di pomodoro, olive denocciolate, farina di riso, granoturco", ""],
  ["es", "Leche de coco, trigo sarraceno, nuez moscada, manteca de cacao, lechuga", ""],
  ["pt", "Leite de coco, trigo-sarraceno, noz-moscada, manteiga de cacau, almôndegas", ""],
])("ignores words that resemble an allergen: %s %j", (language, text, expected) => {
  expect(checkText(language, "ingredients", text)).toBe(expected);
});

it.each([
  ["en", "Peanut butter, groundnut oil", "+peanuts"],
  ["en", "Almond milk", "+tree_nuts"],
  ["en", "Soya milk, oat milk", "+gluten +soy"],
  ["en", "Cuttlefish", "+molluscs"],
  ["en", "Almond milk chocolate", "+milk +tree_nuts"],
  ["en", "Ground nuts", "+peanuts +tree_nuts"],
  ["en", "Cocoa, butter", "+milk"],
  ["en", "coconut\nmilk", "+milk"],
  ["en", "almond\nmilk", "+milk +tree_nuts"],
  ["fr", "Beurre de cacahuète", "+peanuts"],
  ["pt", "Gordura de leite", "+milk"],
  ["de", "Rahm entwässert", "+milk"],
  ["fr", "Tourteau de soja", "+soy"],
  ["fr", "Tourteau de Bretagne", "+crustaceans"],
  ["fr", "Fruits de mer", "+crustaceans +molluscs"],
  ["de", "Erdnüsse, Erdnussbutter", "+peanuts"],
  ["de", "Tintenfischringe", "+molluscs"],
  ["de", "Milcheiweiß, Sojaeiweiß", "+milk +soy"],
  ["de", "Weizeneiweiß, Lupineneiweiß", "+gluten +lupin"],
  ["de", "Muschelnudeln", "+gluten"],
  ["de", "Haselnuss-Milchcreme, Hofeier", "+eggs +milk +tree_nuts"],
  ["nl", "Tarwe-eiwit, visconcentraat", "+fish +gluten"],
  ["nl", "Pindakaas, aardnoten", "+peanuts"],
  ["it", "Pasta all'uovo", "+eggs +gluten"],
  ["it", "Noccioline", "+peanuts"],
  ["es", "Mantequilla de cacahuete", "+peanuts"],
])("gives a compound its own allergen: %s %j", (language, text, expected) => {
  expect(checkText(language, "ingredients", text)).toBe(expected);
});

it.each([
  ["en", "WHEAT flour, _Milk_, **egg**, E 223", "+eggs +gluten +milk +sulphites"],
  ["en", "Milik, wehat, hazlenuts, musturd", "+gluten +milk +mustard +tree_nuts"],
  ["fr", "farine de ble, OEUFS, celeri, sesame", "+celery +eggs +gluten +sesame"],
  ["fr", "blé, céleri", "+celery +gluten"],
  ["fr", "fruits à\ncoque", "+tree_nuts"],
  ["de", "Kaese, Haselnuesse, Huehnerei", "+eggs +milk +tree_nuts"],
  ["de", "_Ei_gelb, Voll_milch_pulver, Buch_weizen_", "+eggs +milk"],
  ["de", "Wei­zen­mehl", "+gluten"],
  ["pt", "farinha de TIRGO", "+gluten"],
])("reads text as people type it: %s %j", (language, text, expected) => {
  expect(checkText(language, "ingredients", text)).toBe(expected);
});
