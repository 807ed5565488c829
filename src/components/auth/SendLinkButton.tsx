import { useTransition } from 'react';
import { Button } from '@/components/shared';

interface Props {
  label: string;
  send: () => Promise<unknown>;
  onFailure: (error: unknown) => void;
}

export function SendLinkButton({ label, send, onFailure }: Props) {
  const [sending, start] = useTransition();
  const onPress = () => start(async () => void (await send().catch(onFailure)));
  return <Button variant="tonal" icon="email-outline" label={label} loading={sending} onPress={onPress} />;
}
