import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParamList = {
  Welcome: undefined;
  CodeEntry: { email: string };
  Register: { registrationToken: string; invitedName: string | null };
  Underage: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;
