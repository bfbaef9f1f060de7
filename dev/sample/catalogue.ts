export interface SampleProduct {
  productName: string;
  sku: string;
  company: string;
  /** Days from inward to expiry, where the warehouse tracks it. */
  shelfLife?: number;
}

function range(company: string, names: string[], shelfLife?: number): SampleProduct[] {
  return names.map((productName) => ({
    productName,
    company,
    shelfLife,
    sku: (
      productName
        .normalize("NFD")
        .replace(/[^\w ]/g, "")
        .match(/\b([A-Z]\w{1,2}|\d+)/g) ?? []
    )
      .join("-")
      .toUpperCase(),
  }));
}

export const GROCERIES: SampleProduct[] = [
  ...range("Golden Field", [
    "Basmati Rice 5 kg",
    "Jasmine Rice 2 kg",
    "Chickpeas 400 g",
    "Red Lentils 1 kg",
    "Kidney Beans 400 g",
    "Bulgur Wheat 1 kg",
    "Couscous 500 g",
  ]),
  ...range("Solara", [
    "Sunflower Oil 1 L",
    "Olive Oil 750 ml",
    "Mango Pulp 850 g",
    "Chopped Tomatoes 400 g",
    "Coconut Milk 400 ml",
    "Jalapeño Slices 220 g",
    "Peach Halves 410 g",
  ]),
  ...range("Hillcrest", [
    "Green Tea 250 g",
    "Breakfast Tea 500 g",
    "Black Pepper 100 g",
    "Smoked Paprika 75 g",
    "Ground Coffee 227 g",
    "Sea Salt 350 g",
    "Cinnamon Sticks 50 g",
  ]),
  ...range(
    "Northfarm",
    [
      "Frozen Peas 1 kg",
      "Frozen Sweetcorn 1 kg",
      "Frozen Spinach 900 g",
      "Frozen Berries 500 g",
      "Rolled Oats 1 kg",
      "Wildflower Honey 340 g",
    ],
    365
  ),
  ...range(
    "Laiterie Vallée",
    ["Crème Fraîche 200 ml", "Salted Butter 250 g", "Comté Wedge 200 g"],
    120
  ),
  ...range("Casa Bruno", [
    "Penne Rigate 500 g",
    "Spaghetti 500 g",
    "Basil Pesto 190 g",
    "Balsamic Vinegar 250 ml",
    "Arborio Rice 1 kg",
  ]),
  ...range("Brookmill", [
    "Plain Flour 2 kg",
    "Caster Sugar 1 kg",
    "Dried Apricots 250 g",
    "Whole Almonds 200 g",
    "Dark Chocolate 100 g",
  ]),
];

export const DAIRY: SampleProduct[] = range(
  "Meadow",
  ["Milk 1% 2 L", "Whole Milk 1 L", "Greek Yoghurt 500 g", "Mature Cheddar 350 g"],
  180
);

export const BUYERS = [
  ["Corner Market", "18 Mill Road, Unit 4, Riverside", "Deliver before noon."],
  ["Eastside Grocers", "2 Quay Street, Eastside", ""],
  [
    "Station Café",
    "Platform Buildings, Station Approach, Northgate",
    "Ring the bell at the side door.",
  ],
  ["Greenway Wholesale", "Bay 7, Greenway Trading Estate, Ashby", "Book in at the gatehouse."],
  ["The Olive Branch", "41 Castle Hill, Old Town", ""],
  ["Patel & Sons", "120 High Street, Westfield", ""],
  ["Lakeside Hotel", "Goods entrance, Shore Lane, Lakeside", "Tail-lift needed."],
  ["Fresh Basket", "9 Orchard Parade, Southbank", ""],
].map(([buyerName, deliveryAddress, instructions]) => ({
  buyerName,
  deliveryAddress,
  instructions,
}));
