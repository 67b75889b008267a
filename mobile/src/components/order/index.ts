export { calculateNetCost, calculatePaidAmount } from './orderAmounts';
export { OrderDetails } from './OrderDetails';
export { OrderEta } from './OrderEta';
export { OrderImage, SERVICE_ILLUSTRATIONS } from './OrderImage';
export { OrderProgressBar } from './OrderProgressBar';
export { OrderRow } from './OrderRow';
export { ProviderCard } from './ProviderCard';
export { useEtaText } from './useEtaText';
export { useOrderText } from './useOrderText';
