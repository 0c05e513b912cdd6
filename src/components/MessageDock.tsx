import {
  createContext,
  useMemo,
  useReducer,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

interface MessageDock {
  /** The content of `FloatingMessages`, which a `DockedMessages` shows in its place. */
  messages: ReactNode;
  isDocked: boolean;
  setMessages(messages: ReactNode): void;
  addToDockCount(delta: number): void;
}

export const MessageDockContext = createContext<MessageDock>({
  messages: null,
  isDocked: false,
  setMessages() {},
  addToDockCount() {},
});

export function MessageDockProvider({ children }: PropsWithChildren) {
  const [messages, setMessages] = useState<ReactNode>(null);
  const [dockCount, addToDockCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  const dock = useMemo(
    () => ({ messages, isDocked: dockCount > 0, setMessages, addToDockCount }),
    [dockCount, messages],
  );
  return <MessageDockContext value={dock}>{children}</MessageDockContext>;
}
