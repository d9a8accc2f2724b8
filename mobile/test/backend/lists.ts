/** Lists and households. The members of a household have the same `household` id, and each a copy of its list. */
import {
  clearEntry,
  createLineIndex,
  invitationUrl,
  LIMITS,
  MEMBER_COLOURS,
  patchEntry,
  putEntry,
} from '@scanner/domain';

import { HttpError, productOf, store, takeRevision, watchedBy } from './store';

export const membersOf = (user) =>
  [...store.users.values()].filter((other) => user.household && other.household === user.household);

const entriesOf = (user, list) => [...user.items.values()].filter((item) => item.list === list);
const latestVersion = (user) => Math.max(0, ...(user.itemVersions?.values() ?? []));
const presentMembers = (user) =>
  membersOf(user).map((member) => ({ colour: member.colour, isMe: member === user }));

function write(user, list, key, entry) {
  const id = `${list}/${key}`;
  for (const holder of new Set([user, ...(list === 'repurchase' ? membersOf(user) : [])])) {
    const tickedBy = entry?.ticked ? (entry.tickedBy ?? user.colour) : null;
    const itemId = entry?.id ?? (entry?.barcode ? crypto.randomUUID() : key);
    if (entry)
      holder.items.set(id, { ...entry, id: itemId, tickedBy: tickedBy === holder.colour ? null : tickedBy });
    else holder.items.delete(id);
    (holder.itemVersions ??= new Map()).set(id, Math.max(latestVersion(holder) + 1, Date.now()));
    if (!entry && !watchedBy(holder).has(key))
      for (const alert of holder.alerts.values()) if (alert.barcode === key) holder.alerts.delete(alert.id);
  }
}

function edit({ user, params: { list, barcode, id }, body, query }, apply) {
  const key = barcode ?? id;
  const current = user.items.get(`${list}/${key}`);
  const isNew = takeRevision(user, `${list}/${key}`, (body ?? query).revision);
  write(user, list, key, isNew ? apply(current) : current);
}

function put(request) {
  const { user, params, body } = request;
  const { list, barcode = null, id } = params;
  const target = { list, key: barcode ?? id, barcode, text: body.text ?? null };
  if (!user.items.has(`${list}/${target.key}`) && entriesOf(user, list).length >= LIMITS.listItems)
    throw new HttpError(409, 'list_full');
  edit(request, (entry) => putEntry(entry, target, { askedAt: new Date().toISOString(), ...body }));
}

const patch = (request) => edit(request, (entry) => entry && patchEntry(entry, request.body));
const remove = (request) =>
  edit(request, (entry) =>
    entry && request.query.clear ? clearEntry(entry, request.query.clear) : undefined,
  );

function inviterOf(token, user) {
  const inviter = [...store.users.values()].find((other) => other.invitations?.has(token));
  if (!inviter?.household) throw new HttpError(404, 'invitation_unknown');
  if (inviter.invitations.get(token) === 'used' && inviter.household !== user.household)
    throw new HttpError(410, 'invitation_expired');
  return inviter;
}

export const listRoutes = {
  getLists({ user, query: { since } }) {
    const changed = [...(user.itemVersions ?? [])].filter(([, version]) => version > since).map(([id]) => id);
    const ids = since === undefined ? [...user.items.keys()] : changed;
    return {
      items: ids
        .flatMap((id) => user.items.get(id) ?? [])
        .map((item) => ({ ...item, product: productOf(item.barcode) })),
      removed: ids
        .filter((id) => !user.items.has(id))
        .map((id) => ({ list: id.split('/')[0], key: id.split('/')[1] })),
      total: user.items.size,
      version: latestVersion(user),
      members: presentMembers(user),
    };
  },
  putListItem: put,
  putListLine: put,
  patchListItem: patch,
  patchListLine: patch,
  deleteListItem: remove,
  deleteListLine: remove,

  createInvitation({ user }) {
    if (!user.household) Object.assign(user, { household: crypto.randomUUID(), colour: MEMBER_COLOURS[0] });
    const token = crypto.randomUUID();
    (user.invitations ??= new Map()).set(token, 'open');
    const expiresAt = new Date(Date.now() + LIMITS.invitationDays * 86_400_000).toISOString();
    return { token, url: invitationUrl(process.env.EXPO_PUBLIC_API_URL, token), expiresAt };
  },
  getInvitation({ user, params }) {
    const members = membersOf(inviterOf(params.token, user));
    return { memberCount: members.length, isMember: members.includes(user) };
  },
  joinHousehold({ user, body }) {
    const inviter = inviterOf(body.token, user);
    if (membersOf(user).length > 1) throw new HttpError(409, 'household_joined');
    inviter.invitations.set(body.token, 'used');
    const [shared, own] = [inviter, user].map((member) => entriesOf(member, 'repurchase'));
    for (const { key } of own) write(user, 'repurchase', key, undefined);
    user.colour = MEMBER_COLOURS.find((colour) =>
      membersOf(inviter).every((member) => member.colour !== colour),
    );
    user.household = inviter.household;
    for (const entry of own)
      if (!createLineIndex(shared).find(entry.text ?? '')) write(user, 'repurchase', entry.key, entry);
    for (const entry of shared) write(inviter, 'repurchase', entry.key, entry);
    return { members: presentMembers(user) };
  },
  leaveHousehold: ({ user }) => void delete user.household,
  removeMember: ({ user, params }) =>
    void delete membersOf(user).find((member) => member.colour === params.colour)?.household,
};
