import bank from '../../assets/illustrations/bank.webp';
import bell from '../../assets/illustrations/bell.webp';
import calendar from '../../assets/illustrations/calendar.webp';
import cart from '../../assets/illustrations/cart.webp';
import cash from '../../assets/illustrations/cash.webp';
import check from '../../assets/illustrations/check.webp';
import cross from '../../assets/illustrations/cross.webp';
import food from '../../assets/illustrations/food.webp';
import gift from '../../assets/illustrations/gift.webp';
import hourglass from '../../assets/illustrations/hourglass.webp';
import house from '../../assets/illustrations/house.webp';
import lifebuoy from '../../assets/illustrations/lifebuoy.webp';
import map from '../../assets/illustrations/map.webp';
import offline from '../../assets/illustrations/offline.webp';
import parcel from '../../assets/illustrations/parcel.webp';
import purse from '../../assets/illustrations/purse.webp';
import receipt from '../../assets/illustrations/receipt.webp';
import search from '../../assets/illustrations/search.webp';
import shell from '../../assets/illustrations/shell.webp';
import shopping from '../../assets/illustrations/shopping.webp';
import suv from '../../assets/illustrations/suv.webp';
import taxi from '../../assets/illustrations/taxi.webp';
import ticket from '../../assets/illustrations/ticket.webp';
import tools from '../../assets/illustrations/tools.webp';
import warning from '../../assets/illustrations/warning.webp';
import wave from '../../assets/illustrations/wave.webp';

export const ILLUSTRATIONS = {
  bank,
  bell,
  calendar,
  cart,
  cash,
  check,
  cross,
  food,
  gift,
  hourglass,
  house,
  lifebuoy,
  map,
  offline,
  parcel,
  purse,
  receipt,
  search,
  shell,
  shopping,
  suv,
  taxi,
  ticket,
  tools,
  warning,
  wave,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
