import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import Database from 'lucide-react-native/icons/database';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import Gift from 'lucide-react-native/icons/gift';
import Handshake from 'lucide-react-native/icons/handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

const ORDER_POLICY_SECTIONS = [
  { name: 'cancellation', icon: CircleX },
  { name: 'refunds', icon: Undo2 },
  { name: 'returns', icon: PackageOpen },
] as const;

/** Each section's `name` is a key of `sections` in legal.json. */
export const LEGAL_DOCUMENTS = {
  policies: [
    ...ORDER_POLICY_SECTIONS,
    { name: 'prices', icon: Tag },
    { name: 'points', icon: Gift },
  ],
  terms: [
    { name: 'service', icon: Handshake },
    { name: 'account', icon: UserRound },
    { name: 'payment', icon: Wallet },
    ...ORDER_POLICY_SECTIONS,
    { name: 'conduct', icon: Ban },
  ],
  privacy: [
    { name: 'storedData', icon: Database },
    { name: 'location', icon: MapPin },
    { name: 'sharing', icon: Eye },
    { name: 'device', icon: Smartphone },
    { name: 'deletion', icon: Eraser },
  ],
} as const;
