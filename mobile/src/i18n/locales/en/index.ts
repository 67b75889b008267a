import addresses from './addresses.json';
import auth from './auth.json';
import bank from './bank.json';
import catalog from './catalog.json';
import checkout from './checkout.json';
import common from './common.json';
import errors from './errors.json';
import food from './food.json';
import help from './help.json';
import home from './home.json';
import legal from './legal.json';
import notifications from './notifications.json';
import orders from './orders.json';
import parcel from './parcel.json';
import promotions from './promotions.json';
import receipt from './receipt.json';
import returns from './returns.json';
import services from './services.json';
import settings from './settings.json';
import shop from './shop.json';
import taxi from './taxi.json';
import tracking from './tracking.json';
import wallet from './wallet.json';

export const en = {
  addresses,
  auth,
  bank,
  catalog,
  checkout,
  common,
  errors,
  food,
  help,
  home,
  legal,
  notifications,
  orders,
  parcel,
  promotions,
  receipt,
  returns,
  services,
  settings,
  shop,
  taxi,
  tracking,
  wallet,
};
