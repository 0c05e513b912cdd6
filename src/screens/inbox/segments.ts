export const SEGMENTS = [
  { value: 'assigned', label: 'Assigned' },
  { value: 'shared', label: 'Shared with me' },
  { value: 'pinned', label: 'Pinned' },
] as const;

export type Segment = (typeof SEGMENTS)[number]['value'];
