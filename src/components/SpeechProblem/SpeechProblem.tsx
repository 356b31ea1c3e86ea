import type { ReactElement } from 'react';
import { View } from 'react-native';
import { notes } from '../../services/notes/notes';
import { SPEECH_FAULTS } from '../../services/speech/faults';
import { speaker } from '../../services/speech/speaker';
import type { SpeechFault } from '../../services/speech/types';
import { Button } from '../Button/Button';
import { common } from '../common.styles';
import { Label } from '../Label/Label';

export function SpeechProblem({ fault }: { fault: SpeechFault }): ReactElement {
  return (
    <View style={common.stack}>
      <Label kind="error">{SPEECH_FAULTS[fault]}</Label>
      {speaker.openSettings ? (
        <Button name="Open speech settings" onPress={speaker.openSettings} />
      ) : (
        <Label kind="soft">{notes.installVoices}</Label>
      )}
    </View>
  );
}
