import type { ServerEvent } from '@pinweek/contract';
import { useEffect, useEffectEvent } from 'react';
import { serverEvents } from '../../api/socket';

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handle: (event: EventOfType<Type>) => void,
): void {
  const onEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) handle(event as EventOfType<Type>);
  });

  useEffect(() => serverEvents.listen((event) => onEvent(event)), []);
}
