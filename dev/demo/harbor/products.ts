interface DemoProduct {
  key: string;
  name: string;
  category: string;
  price: number;
  stockByLabel: Record<string, number>;
}

const PRODUCTS: DemoProduct[] = [
  {
    key: 'tee',
    name: 'Club tee',
    category: 'Apparel',
    price: 25,
    stockByLabel: { 'S / Green': 6, 'M / Green': 12, 'L / Green': 2, 'XL / Green': 0 },
  },
  {
    key: 'padel-racket',
    name: 'Carbon padel racket',
    category: 'Equipment',
    price: 189,
    stockByLabel: { '355 g': 4, '370 g': 3 },
  },
  {
    key: 'hoodie',
    name: 'Warm-up hoodie',
    category: 'Apparel',
    price: 58,
    stockByLabel: { S: 4, M: 7, L: 5 },
  },
  {
    key: 'pickleball-paddle',
    name: 'Control paddle',
    category: 'Equipment',
    price: 119,
    stockByLabel: { '16 mm': 1 },
  },
  {
    key: 'tennis-balls',
    name: 'Tennis balls, can of 3',
    category: 'Equipment',
    price: 6.5,
    stockByLabel: { 'All court': 48, Clay: 30 },
  },
  {
    key: 'overgrips',
    name: 'Overgrip 3-pack',
    category: 'Accessories',
    price: 9.5,
    stockByLabel: { Tacky: 24, Dry: 18 },
  },
  {
    key: 'cap',
    name: 'Court cap',
    category: 'Apparel',
    price: 22,
    stockByLabel: { 'One size': 15 },
  },
  {
    key: 'bottle',
    name: 'Steel bottle',
    category: 'Accessories',
    price: 28,
    stockByLabel: { '750 ml': 9 },
  },
];

export const buildProducts = (picturesUrl: string) =>
  PRODUCTS.map(({ stockByLabel, ...product }) => ({
    ...product,
    imageUrl: `${picturesUrl}/${product.key}.svg`,
    variants: Object.entries(stockByLabel).map(([label, stock], index) => ({
      sku: `${product.key.toUpperCase()}-${index + 1}`,
      label,
      stock,
    })),
  }));
