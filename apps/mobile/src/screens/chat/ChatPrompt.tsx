import { ActionButton } from '../../components/ActionButton';
import { IfItLasts } from '../../components/IfItLasts';

type Props = Readonly<{ label: string; onPress(): void }>;

/** One line under the messages, since a full notice would leave them no room at large text sizes. */
export function ChatPrompt(props: Props) {
  return (
    <IfItLasts>
      <ActionButton look="plain" {...props} />
    </IfItLasts>
  );
}
