export { OrderEta } from './OrderEta';
export { OrderImage } from './OrderImage';
export { OrderLines } from './OrderLines';
export { OrderProgressBar } from './OrderProgressBar';
export { OrderRow } from './OrderRow';
export { useOpenOrder } from './useOpenOrder';
export { useOrderText } from './useOrderText';
