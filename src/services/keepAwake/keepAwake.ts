import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const setKeepAwake = (awake: boolean): void =>
  awake ? activateKeepAwake() : deactivateKeepAwake();
