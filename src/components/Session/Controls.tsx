import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { runtime } from '../../launch';
import type { Session } from '../../types/session';
import { fullTitle } from '../../utils/phrases';
import { Button } from '../Button/Button';
import { common } from '../common.styles';
import { Label } from '../Label/Label';
import { useStyles } from './Session.styles';

const NEXT = {
  ready: { name: 'Start', command: 'start' },
  running: { name: 'Pause', command: 'pause' },
  paused: { name: 'Resume', command: 'resume' },
} as const;

export function Controls({
  session,
  finishName,
}: {
  session: Session;
  finishName: string;
}): ReactElement {
  const styles = useStyles();
  const confirm = useConfirm();
  const { id, status } = session;
  const context = fullTitle(session);
  if (status === 'finished') {
    return (
      <Label kind="banner" style={styles.actions}>
        TIME IS UP
      </Label>
    );
  }

  async function finish(): Promise<void> {
    const question = {
      title: `Finish “${context}” now?`,
      detail: 'Its remaining alerts are cancelled, and it cannot be restarted.',
      accept: 'Finish now',
    };
    if (await confirm(question)) {
      await runtime.commands.finish(id);
    }
  }

  return (
    <View style={[common.wrap, styles.actions]}>
      <Button
        name={NEXT[status].name}
        context={context}
        look={status === 'running' ? 'plain' : 'filled'}
        grow
        onPress={() => runtime.commands[NEXT[status].command](id)}
      />
      {status !== 'ready' && (
        <Button name={finishName} context={context} grow onPress={finish} />
      )}
    </View>
  );
}
