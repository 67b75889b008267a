export type CatalogParamList = {
  Restaurants: undefined;
  Menu: { restaurantId: string; matchingDish?: string };
  FoodCheckout: undefined;
  Shop: undefined;
  Product: { productId: string };
  ShopCart: undefined;
  ShopCheckout: { merchantId: string };
  ReturnRequest: { orderId: string };
};
