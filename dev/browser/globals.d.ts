/** Replaced by Vite with the port base of the backend that this build talks to. */
declare const __PORT_BASE__: number;

declare module 'flow-remove-types' {
  export default function stripFlow(source: string): { toString(): string };
}
