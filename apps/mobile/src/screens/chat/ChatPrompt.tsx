import { ActionButton } from '../../components/ActionButton';
import { Delayed } from '../../components/Delayed';

type Props = Readonly<{ label: string; onPress(): void }>;

/** One line under the messages, since a full notice would leave them no room at large text sizes. */
export function ChatPrompt(props: Props) {
  return (
    <Delayed>
      <ActionButton look="plain" {...props} />
    </Delayed>
  );
}
