declare module 'flow-remove-types' {
  export default function stripFlow(source: string): { toString(): string };
}
