import Toast from 'react-native-toast-message';

export interface Message {
  title: string;
  detail?: string;
}

export const showToast = ({ title, detail }: Message): void =>
  Toast.show({ text1: title, text2: detail });
