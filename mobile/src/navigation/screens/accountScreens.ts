import { AboutScreen } from '../../screens/Settings/AboutScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { DeleteAccountScreen } from '../../screens/Profile/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/Profile/EditProfileScreen';
import { VerifyPhoneScreen } from '../../screens/Profile/VerifyPhoneScreen';
import { HelpScreen } from '../../screens/Help/HelpScreen';
import { NewTicketScreen } from '../../screens/Help/NewTicketScreen';
import { TicketScreen } from '../../screens/Help/TicketScreen';
import { LegalScreen } from '../../screens/Legal/LegalScreen';
import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';

export const accountScreens = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  VerifyPhone: VerifyPhoneScreen,
  DeleteAccount: DeleteAccountScreen,
  About: AboutScreen,
  Legal: LegalScreen,
  Notifications: NotificationsScreen,
  Help: HelpScreen,
  NewTicket: NewTicketScreen,
  Ticket: TicketScreen,
};
