import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Dashboard: undefined;
  /** With no id, the form makes a new session. */
  Form: { id?: string };
  Detail: { id: string };
  Display: { id: string };
  Settings: undefined;
  Voices: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
