export type AccountParamList = {
  Settings: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Notifications: undefined;
  Help: undefined;
  NewTicket: { orderId?: string };
  Ticket: { ticketId: string };
};
