import { EmailSignInScreen } from '../../screens/Auth/EmailSignInScreen';
import { NewPasswordScreen } from '../../screens/Auth/NewPasswordScreen';
import { PasswordResetScreen } from '../../screens/Auth/PasswordResetScreen';
import { PhoneSignInCodeScreen } from '../../screens/Auth/PhoneSignInCodeScreen';
import { PhoneSignInScreen } from '../../screens/Auth/PhoneSignInScreen';
import { WelcomeScreen } from '../../screens/Auth/WelcomeScreen';
import { LegalScreen } from '../../screens/Legal/LegalScreen';

export const signInScreens = {
  Welcome: WelcomeScreen,
  PhoneSignIn: PhoneSignInScreen,
  PhoneSignInCode: PhoneSignInCodeScreen,
  EmailSignIn: EmailSignInScreen,
  PasswordReset: PasswordResetScreen,
  NewPassword: NewPasswordScreen,
  Legal: LegalScreen,
};
