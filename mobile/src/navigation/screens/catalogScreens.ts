import { FoodCheckoutScreen } from '../../screens/Food/FoodCheckoutScreen';
import { MenuScreen } from '../../screens/Food/MenuScreen';
import { RestaurantsScreen } from '../../screens/Food/RestaurantsScreen';
import { ReturnRequestScreen } from '../../screens/Returns/ReturnRequestScreen';
import { ProductScreen } from '../../screens/Shop/ProductScreen';
import { ShopCartScreen } from '../../screens/Shop/ShopCartScreen';
import { ShopCheckoutScreen } from '../../screens/Shop/ShopCheckoutScreen';
import { ShopScreen } from '../../screens/Shop/ShopScreen';

export const catalogScreens = {
  Restaurants: RestaurantsScreen,
  Menu: MenuScreen,
  FoodCheckout: FoodCheckoutScreen,
  Shop: ShopScreen,
  Product: ProductScreen,
  ShopCart: ShopCartScreen,
  ShopCheckout: ShopCheckoutScreen,
  ReturnRequest: ReturnRequestScreen,
};
