export type AccountParamList = {
  Devices: undefined;
  ChangeEmail: undefined;
  DeleteAccount: undefined;
};
