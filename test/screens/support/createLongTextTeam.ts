import { addComment, sendMessage } from '../../../dev/client/documents';
import { joinOrganization } from '../../../dev/client/joinOrganization';
import { addDays, getLocalDay, getLocalTimeZone } from '../../../domain/calendar';
import { LIMITS } from '../../../domain/limits';
import { DEFAULT_STATE_DRAFTS } from '../../../domain/workflow';
import { createAccount } from '../../support/team';
import { loadItemTexts, LONG_TEXTS } from './longTexts';

/** Creates an organization in which WAREHS-1 and everything around it has the longest text. */
export async function createLongTextTeam() {
  const { title, description, note } = LONG_TEXTS;
  const today = getLocalDay(Date.now());
  const admin = await createAccount(LONG_TEXTS.adminName);
  const member = await createAccount(LONG_TEXTS.memberName);
  await admin.callOperation('createOrganization', { name: LONG_TEXTS.organizationName });
  await joinOrganization(admin, member, 'member');
  const { projectId } = await admin.callOperation('createProject', {
    name: LONG_TEXTS.projectName,
    key: 'WAREHS',
    memberIds: [member.id],
  });
  const states = DEFAULT_STATE_DRAFTS.map(state =>
    state.category === 'open' ? { ...state, name: LONG_TEXTS.stateName } : state,
  );
  await admin.callOperation('saveWorkflow', {
    projectId,
    baseStates: DEFAULT_STATE_DRAFTS,
    states,
    replacements: {},
  });

  const { itemId } = await admin.callOperation('createItem', {
    projectId,
    title,
    description,
    assigneeId: admin.id,
    priority: 'critical',
    dueDate: addDays(today, -400),
    estimateHours: LIMITS.estimateHours,
  });
  for (const texts of loadItemTexts()) {
    await admin.callOperation('createItem', { ...texts, projectId, assigneeId: admin.id });
  }

  const item = { id: itemId, projectId };
  const timeZone = getLocalTimeZone();
  await admin.callOperation('logTime', { itemId, date: today, hours: 23.75, note, timeZone });
  await member.callOperation('shareItem', { itemId, toUserIds: [admin.id], message: note });
  await addComment(member, item, note);
  const replyToId = await sendMessage(admin, item, title);
  await sendMessage(member, item, `@${admin.displayName} ${note}`, {
    mentions: [admin.id],
    replyToId,
  });
  return { admin, member, item };
}
