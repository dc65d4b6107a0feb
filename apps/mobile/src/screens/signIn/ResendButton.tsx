import { limits } from '@complaints/contracts';
import { useEffect, useState } from 'react';

import { useResendAt } from '../../application/signIn/challenge';
import { ActionButton } from '../../components/ActionButton';
import { serverNow } from '../../domain/serverClock';
import { useTranslation } from '../../i18n/translation';

type Props = Readonly<{ busy: boolean; onPress(): void }>;

const secondsUntil = (moment: number, atMost: number) =>
  Math.max(0, Math.min(atMost, Math.ceil((moment - serverNow()) / 1000)));

/** Goes by the clock, since timers pause in the background, but no clock can hold it up. */
function CountdownButton({ resendAt, ...button }: Props & Readonly<{ resendAt: number }>) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(() => secondsUntil(resendAt, limits.resendWaitSeconds));
  useEffect(() => {
    const ticking = setInterval(() => setSeconds((left) => secondsUntil(resendAt, left - 1)), 1000);
    return () => clearInterval(ticking);
  }, [resendAt]);
  const label = t(seconds > 0 ? 'signIn.resendIn' : 'signIn.resend', { seconds });
  return <ActionButton look="plain" label={label} disabled={seconds > 0} {...button} />;
}

export function ResendButton(props: Props) {
  const resendAt = useResendAt();
  return <CountdownButton key={resendAt} resendAt={resendAt} {...props} />;
}
