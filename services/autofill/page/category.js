import { findElements, runsOf, tidy } from "./markup";
import { wordList } from "./wording";

// Shops' names for their departments, by the key of the app's category. Within one name, the first match counts.
const DEPARTMENTS = Object.entries({
  clothing: `
    cloth~, apparel, fashion, shoes?, footwear, boots, sneakers?, trainers, jackets?, coats, dress(?:es)?, (?:t-)?shirts?, tops, jeans,
    trousers, pants, shorts, skirts, socks, hoodies, sweaters, (?:knit|under|outer|swim|active|mens|womens)wear, lingerie, jewel~, handbags,
    ~kleidung, (?:damen|herren|kinder)?mode, ~schuhe, ~jacken, hosen, kleider, schmuck, vêtements?, chaussures, robes, bijoux, ropa, moda, zapat~, calzado,
    vestidos, roupas?, calçados, abbigliamento, scarpe, ~kleding, schoenen, odzież, buty, obuwie, oblečení, ~kläder, skor, klær, tøj,
    giyim, одежда, обувь, ファッション, 服, 靴, 鞋, 의류, 패션`,
  electronics: `
    ele[ck]tr[oó]ni~, électronique, eletrôni~, computer~, laptops?, tablets?, (?:smart|head|ear)?phones?, audio, hi-?fi, speakers, tvs?,
    televis~, cameras?, monitors?, consoles, smart home, home (?:theater|cinema), tech, high-tech, tecnolog~, inform[aá]ti~, ordinateurs?,
    téléphon~, kopfhörer, fernseher, handys?, celulares, móviles, ordenadores, computador~, elettronica, telefon~, komputer~,
    электроника, смартфоны, ноутбуки, パソコン, カメラ, オーディオ, 数码, 手机, 电脑, 디지털`,
  home: `
    home, household, homewares?, furniture, kitchen~, cookware, tableware, drinkware, bedding, bed(?:room|s), bath(?:room)?, living room,
    d[eé]cor~, lighting, lamps?, rugs, sofas?, chairs, mattress~, garden~, appliances, diy, tools, cleaning, coffee (?:makers|machines),
    ~möbel, wohnen, küche~, haushalt~, garten~, ~lampen, ~leuchten, baumarkt, maison, meubles?, mobilier, cuisine, jard[ií][nm]*, bricolage,
    luminaires?, électroménager, hogar, muebles, cocina, electrodom~, casa, móveis, cozinha, eletrodom~, eletroport~, arredamento, cucina, giardino,
    elettrodom~, wonen, meubel~, keuken~, tuin, meble, kuchnia, ogród, nábytek, möbler, møbler, kök, mobilya, мебель, для дома,
    家具, キッチン, インテリア, 家居, 가구, 주방`,
  food: `
    foods?, grocer~, drinks, beverages, snacks, coffee, teas?, wines?, beers?, spirits, chocolates?, sweets, pantry, takeaway,
    lebensmittel, getränke, kaffee, weine?, aliment~, épicerie, boissons, vins, café, comida, bebidas, despensa, vinos?, mercearia,
    bevande, vini, boodschappen, dranken, spożywcz~, potraviny, livsmedel, gıda, продукты, 食品, 飲料, 식품`,
  hobbies: `
    hobb~, toys?, games, gaming, puzzles, books?, music~, instruments, guitars?, vinyl, crafts?, sport~, outdoors?, camping, hiking, fishing,
    cycling, bikes?, fitness, golf, collectibles, spielzeug, spielwaren, ~spiele, bücher, musik~, freizeit, basteln, fahrr~,
    jouets, jeux, livres, loisirs, musique, vélos, juguetes, juegos, libros, deportes?, ocio, música, brinquedos, livros, esportes?,
    giocattoli, giochi, libri, speelgoed, boeken, zabawki, książki, hračky, leksaker, böcker, oyuncak, игрушки, книги, спорт, хобби,
    おもちゃ, ホビー, ゲーム, 楽器, スポーツ, 玩具, 图书, 도서`,
}).map(([key, words]) => [key, wordList(words)]);

// A trail's first step leads to the front page, and pets' food and beds are none of the above.
const FRONT_PAGE = /^(home ?(page)?|casa|maison)$/;
const NONE = wordList(
  "pets?, dogs?, cats?, beauty, health, automotive, tierbedarf, animalerie, mascotas",
);
const TRAIL =
  /(?:class|id|itemtype|aria-label|data-test\w*)=["'][^"'<>]{0,80}bread-?crumb/gi;

const departmentOf = (name) =>
  NONE.test(name)
    ? "none"
    : DEPARTMENTS.find(([, words]) => words.test(name))?.[0];

const categoryOf = (steps) => {
  const [broadest, ...narrower] = steps
    .flatMap((step) =>
      step
        .slice(0, 200)
        .toLowerCase()
        .split(/[>/›»|]/),
    )
    .slice(0, 12)
    .map((step) => departmentOf(step.trim()))
    .filter(Boolean);
  // Sports shops file clothes under a sport.
  return broadest === "hobbies" && narrower.includes("clothing")
    ? "clothing"
    : broadest;
};

const withoutEnds = (trail, title) =>
  trail
    .map(tidy)
    .filter((step) => /[^\s>/›»|]/.test(step) && step !== title)
    .filter((step, index) => index > 1 || !FRONT_PAGE.test(step.toLowerCase()));

/** The key of the built-in category that a page declares or that its breadcrumbs lead through, or null. */
export const readCategory = (
  { markup, meta },
  { title, declared = [], trail = [] },
) => {
  const inTrail = (steps) => categoryOf(withoutEnds(steps, title));
  const found =
    categoryOf([...declared, meta.get("product:category") ?? ""]) ??
    inTrail(trail) ??
    findElements(markup, TRAIL, 4)
      .map((element) => inTrail(runsOf(element).map(({ text }) => text)))
      .find(Boolean);
  return found && found !== "none" ? found : null;
};
