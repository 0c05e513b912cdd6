import type { SampleProject } from './types';

export const YEAR_END_CLOSE: SampleProject = {
  key: 'FIN',
  name: 'Year-end Close',
  lead: 'lena',
  members: ['maya', 'ravi', 'chloe'],
  items: [
    {
      title: 'Collect the last expense claims',
      description: 'Anything that arrives after the cut-off goes into the new year.',
      assignee: 'chloe',
      dueInDays: -5,
      actions: [
        { actor: 'chloe', type: 'logTime', hours: 2.75, daysAgo: 4 },
        { actor: 'chloe', type: 'move', stateId: 'done' },
        { actor: 'chloe', type: 'open' },
      ],
    },
    {
      title: 'Update the fixed asset register',
      description: 'Add the new palletizer, and write off the compressor that we scrapped.',
      priority: 'high',
      assignee: 'chloe',
      dueInDays: 5,
      estimateHours: 6,
      actions: [
        { actor: 'chloe', type: 'move', stateId: 'inProgress' },
        { actor: 'chloe', type: 'logTime', hours: 2, daysAgo: 0 },
      ],
    },
    {
      title: 'Reconcile supplier statements',
      description: 'Start with the ten largest suppliers. List any difference over 50.',
      priority: 'low',
      assignee: 'maya',
      dueInDays: 0,
      estimateHours: 4,
      actions: [{ actor: 'maya', type: 'open' }],
    },
    {
      title: 'Choose a stock count date',
      description: 'The warehouse closes for half a day, and the auditors want to attend.',
      type: 'request',
      assignee: 'ravi',
      dueInDays: 9,
      actions: [
        { actor: 'ravi', type: 'share', recipient: 'maya', text: 'Which day suits the plant?' },
        { actor: 'chloe', type: 'comment', text: 'The auditors can do the 21st or the 22nd.' },
        { actor: 'maya', type: 'chat', text: 'I will ask dispatch which day is quieter.' },
        { actor: 'maya', type: 'open' },
      ],
    },
  ],
};
