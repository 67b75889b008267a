export type CatalogParamList = {
  Restaurants: undefined;
  Menu: { restaurantId: string };
  FoodCheckout: undefined;
  Shop: undefined;
  Product: { productId: string };
  ShopCart: undefined;
  ShopCheckout: { merchantId: string };
  ReturnRequest: { orderId: string };
};
