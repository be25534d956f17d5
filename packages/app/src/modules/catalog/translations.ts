export const en = {
  titles: {
    products: 'Products',
    productDetail: 'Product',
    productForm: 'New product',
    productImport: 'Import products',
  },
};

export const tr: typeof en = {
  titles: {
    products: 'Ürünler',
    productDetail: 'Ürün',
    productForm: 'Yeni ürün',
    productImport: 'Ürünleri içe aktar',
  },
};
