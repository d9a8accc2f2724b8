import { api } from '@scanner/domain';
import { generateMakerKey, sealMessage, startThreadKey } from '@scanner/domain/sealing';

import { hashToken, newToken } from '../src/http/tokens';
import { publishMakerKey } from '../src/makers/keys';
import { makers, makerSessions, representatives } from '../src/makers/tables';

export async function newRepresentative(server, makerId, email) {
  const token = newToken();
  const expiresAt = new Date(server.now.getTime() + 24 * 60 * 60 * 1000);
  await server.db.insert(representatives).values({ email, makerId }).onConflictDoNothing();
  await server.db.insert(makerSessions).values({ tokenHash: hashToken(token), email, expiresAt });
  return { token, email, call: (endpoint, request) => server.call(endpoint, { ...request, token }) };
}

/** A maker with these products, a key, and a representative who is signed in. */
export async function joinedMaker(server, barcodes, name = 'miel') {
  const [{ id }] = await server.db.insert(makers).values({ name, nameKey: name }).returning();
  for (const barcode of barcodes) await server.addProduct(barcode, {}, { makerId: id });
  const secrets = await generateMakerKey();
  const key = await publishMakerKey(server.db, id, secrets.published);
  return { id, key, secrets, ...(await newRepresentative(server, id, `contact@${name}.example`)) };
}

export async function threadRequest(maker, barcode) {
  const id = crypto.randomUUID();
  const { threadKey, encapsulation } = await startThreadKey(maker.key.publicKey, id);
  return {
    threadKey,
    body: { id, barcode, makerId: maker.id, keyVersion: maker.key.version, encapsulation },
  };
}

export async function newThread(shopper, maker, barcode) {
  const { threadKey, body } = await threadRequest(maker, barcode);
  return { ...(await shopper.call(api.createThread, { body })).body, threadKey };
}

export function messageFrame(thread, sender, text = 'Bonjour') {
  const ids = { threadId: thread.id, clientId: crypto.randomUUID() };
  return {
    type: 'message.send',
    ...ids,
    ciphertext: sealMessage(thread.threadKey, { ...ids, sender }, text),
  };
}

/** Sends a frame, and resolves with the server's answer to it. */
export function answerTo(socket, frame) {
  const answer = { type: 'message.state', clientId: frame.clientId };
  const earlier = socket.matching(answer).length;
  socket.send(frame);
  return socket.receive(answer, earlier + 1);
}
